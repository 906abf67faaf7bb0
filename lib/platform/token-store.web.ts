import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '@/lib/client/ports';

const KEY = 'authToken';

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (authToken) => AsyncStorage.setItem(KEY, authToken),
  clear: () => AsyncStorage.removeItem(KEY),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/lib/client/ports';

const KEY = 'authToken';
/** The iOS keychain outlives an uninstall and async-storage does not, so a token counts only beside this mark. */
const INSTALL_MARK = 'authTokenIsOurs';

export const tokenStore: TokenStore = {
  async read() {
    if (await AsyncStorage.getItem(INSTALL_MARK)) return SecureStore.getItemAsync(KEY);
    await SecureStore.deleteItemAsync(KEY);
    return null;
  },
  async write(authToken) {
    await SecureStore.setItemAsync(KEY, authToken);
    await AsyncStorage.setItem(INSTALL_MARK, 'yes');
  },
  clear: () => SecureStore.deleteItemAsync(KEY),
};

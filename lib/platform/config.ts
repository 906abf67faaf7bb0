import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Where `panchang serve` listens by default. */
const DEVELOPMENT_API_PORT = 8108;

const extra: { apiUrl?: string; sentryDsn?: string; hasMapKey?: Record<string, boolean> } =
  Constants.expoConfig?.extra ?? {};

/** In development the API runs beside Expo's server; an exported web app is served by the API itself. */
function nearbyApiUrl(): string {
  const onWeb = Platform.OS === 'web';
  if (!__DEV__) return onWeb ? location.origin : '';
  const host = onWeb ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

export const apiUrl = extra.apiUrl?.trim().replace(/\/+$/, '') ?? nearbyApiUrl();
export const hasMapKey = extra.hasMapKey?.[Platform.OS] === true;
export const sentryDsn = extra.sentryDsn;

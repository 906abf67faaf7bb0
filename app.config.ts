import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const appId = process.env.APP_ID || 'org.hindupanchang.devotional';
const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const iosMapKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;
const sentryDsn = process.env.SENTRY_DSN || undefined;

// The config loader cannot import the TypeScript palette; a test holds these equal to it.
const LIGHT_PAPER = '#f8f6f2';
const DARK_PAPER = '#082628';

const config: ExpoConfig = {
  name: 'Hindu Panchang',
  slug: 'hindu-panchang-devotional',
  scheme: 'panchang',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/icons/adaptive.png', backgroundColor: DARK_PAPER },
    // Without it Android may ring a reminder up to an hour late, and so inside Rahu Kaal.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/icons/notification.png' }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/mark.png',
        imageWidth: 120,
        backgroundColor: LIGHT_PAPER,
        dark: { backgroundColor: DARK_PAPER },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position finds your city for the panchang and the temples near you. It stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey, iosGoogleMapsApiKey: iosMapKey }],
    // The plugin only uploads source maps, and fails a build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native'] : []),
  ],
  extra: {
    apiUrl: process.env.API_URL || undefined,
    sentryDsn,
    hasMapKey: { android: Boolean(androidMapKey), ios: Boolean(iosMapKey) },
  },
};

export default config;

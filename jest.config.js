const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{components,lib}/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/components/testing/setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/components/testing/no-styles.ts', '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@sentry/react-native|standard-navigation|nativewind|uuid))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };

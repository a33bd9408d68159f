module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // The first test in a file also pays for transforming what it renders.
  testTimeout: 120_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/app/support/nativeModules.cjs'],
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|@sayem314|uuid)/)',
  ],
};

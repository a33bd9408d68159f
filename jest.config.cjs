/** `platform` selects the `.ios` or `.android` variant of each module, as Metro does. */
function createProject(platform, testDirectory) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: [`<rootDir>/${testDirectory}`],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/app/support/nativeModules.cjs'],
    transformIgnorePatterns: [
      'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|@sayem314|uuid)/)',
    ],
  };
}

module.exports = {
  // The first test in a file also pays for transforming what it renders.
  testTimeout: 120_000,
  projects: [createProject('ios', 'test/app'), createProject('android', 'test/app/phone')],
};

// Packages that ship untranspiled code or only ES modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@sayem314',
  '@exodus',
  'nitro-core',
];

function createProject(platform, testDirectory) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    // Sets Platform.OS and selects *.ios.js or *.android.js files, as Metro does.
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
    setupFiles: ['<rootDir>/test/support/jestSetup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/consoleGuard.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  // Every test runs as iOS. The tests in test/phone also run as Android.
  projects: [createProject('ios', 'test'), createProject('android', 'test/phone')],
  testSequencer: '<rootDir>/test/support/testSequencer.js',
  testTimeout: 60_000,
};

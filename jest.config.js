// Packages that ship untranspiled code or only ES modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@sayem314',
  '@exodus',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
};

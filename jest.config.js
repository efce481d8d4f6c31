module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/__tests__/support/skiaEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/seedProperties.js',
    '<rootDir>/__tests__/support/mockPlatform.js',
  ],
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
  transform: {
    '\\.(ttf|jpg)$': '<rootDir>/__tests__/support/assetPath.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@sayem314|@noble|p-timeout))',
  ],
  // Skia shades on the CPU here, and the cores may be busy.
  testTimeout: 120000,
};

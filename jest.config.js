const reactNativePreset = require('@react-native/jest-preset');

const createAppProject = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...reactNativePreset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src'],
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|standard-navigation)',
  ],
});

module.exports = {
  // The first screen test of a run also transforms React Native, which is slow on two cores.
  testTimeout: 120_000,
  projects: [
    createAppProject('ios', ['<rootDir>/src/**/*.test.js']),
    createAppProject('android', ['<rootDir>/src/screens/**/*.test.js']),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{dev,scripts}/**/*.test.js'],
    },
  ],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages publish only ES modules or untranspiled source.
const EXTRA_TRANSFORMED_PACKAGES = 'gifted-charts-core|react-error-boundary|@shopify|@gorhom';

const renderedAppProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupNativeLibraries.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${EXTRA_TRANSFORMED_PACKAGES}|`),
  ),
});

const ACCEPTANCE_TESTS = '<rootDir>/__tests__/acceptance/**/*.test.js';
const SCREEN_TESTS = '<rootDir>/__tests__/screens/**/*.test.js';
const DEVICE_TESTS = '<rootDir>/__tests__/services/device/**/*.test.js';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['/__tests__/(acceptance|screens|services/device)/'],
    },
    renderedAppProject('ios', [ACCEPTANCE_TESTS, DEVICE_TESTS, SCREEN_TESTS]),
    renderedAppProject('android', [ACCEPTANCE_TESTS, DEVICE_TESTS]),
  ],
};

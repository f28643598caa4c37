const expoPreset = require('jest-expo/jest-preset');

// These packages publish only ES modules or untranspiled source.
const EXTRA_TRANSFORMED_PACKAGES =
  '@exodus|@gorhom|@shopify|gifted-charts-core|react-error-boundary';
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${EXTRA_TRANSFORMED_PACKAGES}|`),
);

const COMMON_SETUP_FILES = [
  '<rootDir>/__tests__/support/setupLocale.js',
  '<rootDir>/__tests__/support/setupConsole.js',
];

const createNativeProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    ...COMMON_SETUP_FILES,
    '<rootDir>/__tests__/support/setupNativeLibraries.js',
  ],
  transformIgnorePatterns,
});

const ACCEPTANCE_TESTS = '<rootDir>/__tests__/acceptance/**/*.test.js';
const SCREEN_TESTS = '<rootDir>/__tests__/screens/*.test.js';
const ANDROID_SCREEN_TESTS = '<rootDir>/__tests__/screens/android/*.test.js';
const DEVICE_TESTS = '<rootDir>/__tests__/services/device/**/*.test.js';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      transformIgnorePatterns,
      setupFilesAfterEnv: COMMON_SETUP_FILES,
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['/__tests__/(acceptance|screens|services/device)/'],
    },
    createNativeProject('ios', [ACCEPTANCE_TESTS, DEVICE_TESTS, SCREEN_TESTS]),
    createNativeProject('android', [ACCEPTANCE_TESTS, DEVICE_TESTS, ANDROID_SCREEN_TESTS]),
  ],
};

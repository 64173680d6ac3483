// Tests that depend on a time zone pass their own; the default must not vary by machine.
process.env.TZ = 'UTC';

const SHARED_CONFIG = {
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...SHARED_CONFIG, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    {
      ...SHARED_CONFIG,
      preset: 'jest-expo/android',
      // These do not depend on the platform, so they run once.
      testMatch: ['**/*.test.ts?(x)', '!**/__tests__/(rules|storage|config|theme)/**'],
    },
  ],
};

import expoPreset from 'jest-expo/jest-preset.js';

// The preset's first pattern lists the packages to compile. These also ship only ES modules.
const esModules = ['ky/', '@sentry/'];
const [packagesToSkip, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/{acceptance,phone}/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/phone/support/environment.mjs',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test/phone/support/native-libraries.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/each-test.ts'],
  transformIgnorePatterns: [`${packagesToSkip}(?!${esModules.join('|')})`, ...otherPatterns],
});

export default {
  projects: [project('ios'), project('android')],
  // Each worker's server has its own connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  globalSetup: '<rootDir>/test/phone/support/global-setup.mjs',
  globalTeardown: '<rootDir>/test/phone/support/global-teardown.mjs',
  // On a cold cache, a file's first test waits while React Native is compiled.
  testTimeout: 120_000,
};

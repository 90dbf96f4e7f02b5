import expoPreset from 'jest-expo/jest-preset.js';
import { workerCount } from './test/support/worker-count.ts';

// The preset's first pattern lists the packages to compile. These also ship only ES modules.
const esModules = ['burnt/', 'ky/', '@sentry/'];
const [packagesToSkip, ...otherPatterns] = expoPreset.transformIgnorePatterns;

// The router ships compiled. native-libraries.ts gives it the one value that Babel would write in.
const compiledRouter = '/node_modules/expo-router/build/';

const everyTest = ['<rootDir>/test/{acceptance,phone}/**/*.test.{ts,tsx}'];

// Add any test of code that differs by platform.
const alsoOnAndroid = [
  '<rootDir>/test/acceptance/*.test.ts',
  '<rootDir>/test/phone/{accessibility,crash-reports}.test.ts',
  '<rootDir>/test/phone/native/{dialogs,notifications,pickers,speech}.test.{ts,tsx}',
];

// Compiles for Hermes, as Metro does. The preset would compile for an older engine, which is slower.
const babelOptions = (platform) => ({
  configFile: './test/phone/support/babel.config.mjs',
  caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
});

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch,
  testEnvironment: '<rootDir>/test/phone/support/environment.mjs',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test/phone/support/native-libraries.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/each-test.ts'],
  // Jest's sandbox makes each look-up of a global slow, and React makes millions.
  sandboxInjectedGlobals: ['Error', 'Map', 'Math', 'Object', 'Reflect', 'Set', 'String', 'Symbol'],
  transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions(platform)] },
  transformIgnorePatterns: [
    `${packagesToSkip}(?!${esModules.join('|')})`,
    compiledRouter,
    ...otherPatterns,
  ],
});

export default {
  projects: [project('ios', everyTest), project('android', alsoOnAndroid)],
  maxWorkers: workerCount,
  // Beside another suite, a worker with a large heap takes more than Jest's half second to exit.
  workerGracefulExitTimeout: 10_000,
  globalSetup: '<rootDir>/test/phone/support/global-setup.mjs',
  globalTeardown: '<rootDir>/test/phone/support/global-teardown.mjs',
  // On a cold cache, a file's first test waits while React Native is compiled.
  testTimeout: 120_000,
};

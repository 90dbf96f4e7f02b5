import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/chromium';
import { workerCount } from './test/support/worker-count';

// Workers inherit the variable, so each run has one folder, which no other run touches.
process.env.OFFICE_RUN_FOLDER ??= `${import.meta.dirname}/.data/office-tests/${process.pid}`;

const args = [
  // Chromium would start a spare renderer for each test, and never use it.
  '--renderer-process-limit=1',
  // A page lives for a second or two, too short for V8's optimising compilers to repay their work.
  '--js-flags=--max-opt=1',
];

export default defineConfig({
  testDir: 'test/office',
  outputDir: `${process.env.OFFICE_RUN_FOLDER}/results`,
  globalSetup: './test/office/support/global-setup.ts',
  reporter: 'list',
  workers: workerCount,
  fullyParallel: true,
  // A file's reader starts from its source, which is slow while the other suites run.
  timeout: 90_000,
  expect: { timeout: 40_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args },
    contextOptions: { reducedMotion: 'reduce' },
    viewport: { width: 1360, height: 900 },
    actionTimeout: 40_000,
  },
});

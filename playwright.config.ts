import { defineConfig } from '@playwright/test';
import { devSettings } from './test/preview/dev-settings';
import { findChromium } from './test/support/chromium';

export default defineConfig({
  reporter: 'list',
  // On a cold cache, the first page waits while Metro compiles the app.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: { executablePath: findChromium() }, actionTimeout: 30_000 },
  webServer: {
    command: 'npm run dev',
    env: devSettings,
    port: Number(devSettings.PORT),
    timeout: 180_000,
  },
  globalTeardown: './test/preview/drop-database.ts',
  projects: [
    {
      name: 'preview',
      testDir: 'test/preview',
      use: {
        baseURL: `http://localhost:${devSettings.PREVIEW_PORT}`,
        viewport: { width: 390, height: 844 },
      },
    },
  ],
});

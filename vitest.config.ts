import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker's server has its own connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'pure',
          include: ['{packages/*,apps/*,dev/server}/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/support/database-template.ts',
          testTimeout: 30_000,
          hookTimeout: 30_000,
        },
      },
    ],
  },
});

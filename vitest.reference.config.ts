import { defineConfig } from 'vitest/config';
import { workerCount } from './test/support/worker-count';

// These tests compare whole years with outside tables, which they find under REFERENCE_DIR.
export default defineConfig({
  test: {
    include: ['test/reference/**/*.test.ts'],
    globalSetup: 'test/support/database-template.ts',
    maxWorkers: workerCount,
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    teardownTimeout: 120_000,
  },
});

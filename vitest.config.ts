import { defineConfig } from 'vitest/config';
import { SlowFilesFirst } from './test/support/slow-files-first.ts';
import { workerCount } from './test/support/worker-count.ts';

// Expo's SDK reads its address once, as it is imported, so its test needs a fresh process.
const pushSenderTest = 'test/server/gateways/expo-push-sender.test.ts';

export default defineConfig({
  test: {
    maxWorkers: workerCount,
    // A worker loads the source once for all its files. So a test file starts its own server:
    // one that a shared module started as it was imported would be stopped by the first file.
    isolate: false,
    sequence: { sequencer: SlowFilesFirst },
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 60_000,
    // Dropping a database waits for a checkpoint, which a busy disk can hold up.
    hookTimeout: 120_000,
    teardownTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'pure', include: ['{packages/*,apps/*,dev/server}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          exclude: [pushSenderTest],
          globalSetup: 'test/support/database-template.ts',
        },
      },
      { extends: true, test: { name: 'isolated', include: [pushSenderTest], isolate: true } },
    ],
  },
});

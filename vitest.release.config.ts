import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/release/**/*.test.ts'],
    reporters: 'verbose',
    testTimeout: 60_000,
    hookTimeout: 900_000,
  },
});

import type { TestServer } from '../../support/test-server';

/** Started by environment.mjs, with a database for this test file alone. */
export const server: TestServer = globalThis.testServer;
export const { given } = server;

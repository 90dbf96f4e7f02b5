import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';
import { importInNode } from './import-in-node.mjs';

/** Gives each test file the real server, and Node's fetch, since the preset's is a stub. */
export default class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();

    const { startTestServer } = await importInNode('../../support/test-server.ts');
    this.server = await startTestServer();

    this.global.testServer = this.server;
    this.global.nodeFetch = fetch;
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}

import PhoneEnvironment from '../support/environment.mjs';
import { importInNode } from '../support/import-in-node.mjs';

/** Adds a second server, on the release's data, which is not emptied between tests. */
export default class UpgradeEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup();

    const { startServerOnReleasedData } = await importInNode('../../support/upgraded-server.ts');
    this.upgradedServer = await startServerOnReleasedData();
    this.global.upgradedServer = this.upgradedServer;
  }

  async teardown() {
    await this.upgradedServer?.stop();
    await super.teardown();
  }
}

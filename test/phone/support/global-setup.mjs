import { importInNode } from './import-in-node.mjs';

export default async function globalSetup() {
  const { setup } = await importInNode('../../support/database-template.ts');
  await setup();
}

import { importInNode } from './import-in-node.mjs';

export default async function globalTeardown() {
  const { teardown } = await importInNode('../../support/database-template.ts');
  await teardown();
}

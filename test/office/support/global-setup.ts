import { rm } from 'node:fs/promises';
import { build } from 'vite';
import { setup, teardown } from '../../support/database-template';

export default async function buildOfficeAndDatabase() {
  const outDir = `${process.env.OFFICE_RUN_FOLDER}/office`;

  await build({
    root: 'apps/office',
    logLevel: 'error',
    build: { outDir, reportCompressedSize: false },
  });
  await setup();

  return async () => {
    await teardown();
    await rm(outDir, { recursive: true });
  };
}

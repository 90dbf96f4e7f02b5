import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importContent } from '@parish/server/features/library/content-folder/import-content';
import { onTestFinished } from 'vitest';

/** Loads a content folder that has one shelf, with these rows in its manifest. */
export async function loadShelf(context, rows, files, shelf = 'art') {
  const folder = await mkdtemp(join(tmpdir(), 'content-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  const manifest = [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n');
  await mkdir(join(folder, shelf));
  for (const [name, bytes] of Object.entries({ ...files, 'manifest.csv': manifest })) {
    await writeFile(join(folder, shelf, name), bytes);
  }

  return importContent(context, folder);
}

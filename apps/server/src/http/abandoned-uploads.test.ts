import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { deleteAbandonedUploads } from './abandoned-uploads';

async function folderWith(name, { minutesOld }) {
  const folder = await mkdtemp(join(tmpdir(), 'parish-uploads-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  const writtenAt = new Date(Date.now() - minutesOld * 60_000);
  await writeFile(join(folder, name), 'Email');
  await utimes(join(folder, name), writtenAt, writtenAt);

  return folder;
}

test('an upload that a killed process left is deleted', async () => {
  const folder = await folderWith('parish-upload-1', { minutesOld: 90 });

  await deleteAbandonedUploads(folder);

  expect(await readdir(folder)).toEqual([]);
});

test.each([
  ['an upload that another process may yet read', 'parish-upload-1', 30],
  ['another program’s old file', 'notes.txt', 90],
])('%s is kept', async (_file, name, minutesOld) => {
  const folder = await folderWith(name, { minutesOld });

  await deleteAbandonedUploads(folder);

  expect(await readdir(folder)).toEqual([name]);
});

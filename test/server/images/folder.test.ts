import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createImageStore } from '@parish/server/gateways/image-store';
import { expect, onTestFinished, test } from 'vitest';

async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'parish-images-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  return folder;
}

test('a place that cannot hold pictures is refused at the start, by name', async () => {
  const file = join(await emptyFolder(), 'images.tar');
  await writeFile(file, '');

  await expect(createImageStore({ IMAGE_STORE: file })).rejects.toThrow('IMAGE_STORE cannot');
});

test("a file that a power cut left empty gives away none of the server's memory", async () => {
  const folder = await emptyFolder();
  await writeFile(join(folder, '160.webp'), '');
  const store = await createImageStore({ IMAGE_STORE: folder });

  expect(await store.getBytes('160.webp')).toHaveLength(0);
});

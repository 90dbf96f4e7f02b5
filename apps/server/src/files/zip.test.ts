import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openZip, streamZip, unpack } from './zip';

const zipOf = (size: number) => Buffer.from(zipSync({ 'a.xml': new Uint8Array(size) }));

const unzip = async (zip: Uint8Array, megabytes: number) => unpack(await openZip(zip, megabytes));

test('a zip within the limit is unpacked', async () => {
  const files = await unzip(zipOf(1_000_000), 1);

  expect(files.get('a.xml')).toHaveLength(1_000_000);
});

test('a small zip that unpacks past the limit is refused', async () => {
  await expect(unzip(zipOf(2_000_000), 1)).rejects.toThrow('over 1 MB');
});

test('a zip that understates its size is refused', async () => {
  const zip = zipOf(2_000_000);
  const statedSizeAt = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(100, statedSizeAt);

  await expect(unzip(zip, 1)).rejects.toThrow('The file is damaged.');
});

test('a zip whose two counts of its parts disagree is refused', async () => {
  const zip = zipOf(2_000_000);
  const totalCountAt = zip.lastIndexOf('PK\x05\x06') + 10;
  zip.writeUInt16LE(0, totalCountAt);

  await expect(unzip(zip, 1)).rejects.toThrow('The file is damaged.');
});

test('a zip in which one letter has changed is refused', async () => {
  const zip = Buffer.from(zipSync({ 'a.xml': Buffer.from('Mass at 9') }, { level: 0 }));
  zip.write('Mass at 8', zip.indexOf('Mass at 9'));

  await expect(unzip(zip, 1)).rejects.toThrow('The file is damaged.');
});

test('a zip that was cut short is refused', async () => {
  await expect(unzip(zipOf(100).subarray(0, 50), 1)).rejects.toThrow('damaged');
});

test('a zip of too many parts is refused', async () => {
  const parts = Array.from({ length: 2001 }, (_, index) => [`${index}.xml`, new Uint8Array()]);

  await expect(unzip(zipSync(Object.fromEntries(parts)), 1)).rejects.toThrow('too many parts');
});

test('a zip whose reader hangs up takes no more files', async () => {
  const taken = Promise.withResolvers<number>();

  async function* endlessFiles() {
    let count = 0;
    try {
      for (;;) yield { name: `${(count += 1)}.jpg`, input: new Uint8Array(2_000_000) };
    } finally {
      taken.resolve(count);
    }
  }

  const zip = streamZip(endlessFiles());
  zip.once('data', () => zip.destroy());

  expect(await taken.promise).toBe(1);
});

import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { checkUnpackedSize } from './unpacked-size';

const zipOf = (size: number) => Buffer.from(zipSync({ 'a.xml': new Uint8Array(size) }));

test('a zip within the limit passes', async () => {
  await expect(checkUnpackedSize(zipOf(1_000_000), 1)).resolves.toBeUndefined();
});

test('a small zip that unpacks past the limit is refused', async () => {
  await expect(checkUnpackedSize(zipOf(2_000_000), 1)).rejects.toThrow('over 1 MB');
});

test('a zip that understates its size is refused', async () => {
  const zip = zipOf(2_000_000);
  const statedSizeAt = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(100, statedSizeAt);

  await expect(checkUnpackedSize(zip, 1)).rejects.toThrow('The file is damaged.');
});

test('a zip whose two counts of its parts disagree is refused', async () => {
  const zip = zipOf(2_000_000);
  const totalCountAt = zip.lastIndexOf('PK\x05\x06') + 10;
  zip.writeUInt16LE(0, totalCountAt);

  await expect(checkUnpackedSize(zip, 1)).rejects.toThrow('The file is damaged.');
});

test('a zip in which one letter has changed is refused', async () => {
  const zip = Buffer.from(zipSync({ 'a.xml': Buffer.from('Mass at 9') }, { level: 0 }));
  zip.write('Mass at 8', zip.indexOf('Mass at 9'));

  await expect(checkUnpackedSize(zip, 1)).rejects.toThrow('The file is damaged.');
});

test('a zip that was cut short is refused', async () => {
  await expect(checkUnpackedSize(zipOf(100).subarray(0, 50), 1)).rejects.toThrow('damaged');
});

import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { unzipSync } from 'fflate';
import yauzl from 'yauzl';
import { Refusal } from '../refusal';

const maxEntries = 2_000;

/**
 * Refuses a zip, as .docx and .xlsx files are, that is damaged or unpacks to more than the limit.
 * A zip can lie about its sizes, so each entry is unpacked: yauzl stops at the first byte too many.
 */
export async function checkUnpackedSize(bytes: Uint8Array, maxMegabytes: number): Promise<void> {
  const tooLarge = new Refusal('too_large', `Unpacked, the file is over ${maxMegabytes} MB.`);
  const damaged = new Refusal('bad_input', 'The file is damaged. Open it, and save a new copy.');

  try {
    const zip = await yauzl.fromBufferPromise(Buffer.from(bytes));
    if (zip.entryCount > maxEntries) throw new Refusal('too_large', 'The file has too many parts.');
    if (zip.entryCount !== entryCountOfFflate(bytes)) throw damaged;

    let size = 0;
    for await (const entry of zip.eachEntry()) {
      size += entry.uncompressedSize;
      if (size > maxMegabytes * 1024 * 1024) throw tooLarge;

      const contents = await zip.openReadStreamPromise(entry);
      if ((await checksumOf(contents)) !== entry.crc32) throw damaged;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : damaged;
  }
}

/** A zip states its count twice. fflate, which unpacks it later, reads the one that yauzl ignores. */
function entryCountOfFflate(bytes: Uint8Array): number {
  let count = 0;

  unzipSync(bytes, {
    filter: () => {
      count += 1;
      return false;
    },
  });
  return count;
}

/** Neither library compares an entry with its checksum. */
async function checksumOf(contents: Readable): Promise<number> {
  let checksum = 0;

  contents.on('data', (chunk: Buffer) => {
    checksum = crc32(chunk, checksum);
  });
  await finished(contents);

  return checksum;
}

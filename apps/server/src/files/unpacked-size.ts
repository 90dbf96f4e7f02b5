import { finished } from 'node:stream/promises';
import yauzl from 'yauzl';
import { Refusal } from '../refusal';

const maxEntries = 2_000;

/**
 * Refuses a zip, as .docx and .xlsx files are, that is damaged or unpacks to more than the limit.
 * A zip can lie about its sizes, so each entry is unpacked: yauzl stops at the first byte too many.
 */
export async function checkUnpackedSize(bytes: Uint8Array, maxMegabytes: number): Promise<void> {
  const tooLarge = new Refusal('too_large', `Unpacked, the file is over ${maxMegabytes} MB.`);

  try {
    const zip = await yauzl.fromBufferPromise(Buffer.from(bytes));
    if (zip.entryCount > maxEntries) throw new Refusal('too_large', 'The file has too many parts.');

    let size = 0;
    for await (const entry of zip.eachEntry()) {
      size += entry.uncompressedSize;
      if (size > maxMegabytes * 1024 * 1024) throw tooLarge;

      const contents = await zip.openReadStreamPromise(entry);
      await finished(contents.resume());
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;

    throw new Refusal('bad_input', 'The file is damaged. Open it, and save a new copy.');
  }
}

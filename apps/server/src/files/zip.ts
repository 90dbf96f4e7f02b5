import { Readable } from 'node:stream';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  WARNING_TRAILING_CENTRAL_DIRECTORY_DATA,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js';
import { Refusal } from '../refusal';

const maxEntries = 2_000;

/** Lists the files in a zip, such as a .docx or .xlsx, and refuses one that states too much. */
export async function openZip(bytes: Uint8Array, maxMegabytes: number): Promise<FileEntry[]> {
  const reader = new ZipReader(new Uint8ArrayReader(bytes));
  const files: FileEntry[] = [];
  let count = 0;
  let size = 0;

  try {
    for await (const entry of reader.getEntriesGenerator()) {
      count += 1;
      if (count > maxEntries) throw new Refusal('too_large', 'The file has too many parts.');

      size += entry.uncompressedSize;
      if (size > maxMegabytes * 1024 * 1024) {
        throw new Refusal('too_large', `Unpacked, the file is over ${maxMegabytes} MB.`);
      }

      if (!entry.directory) files.push(entry);
    }
  } catch (error) {
    throw error instanceof Refusal ? error : damaged();
  }

  const hasUncountedEntries = reader.warnings?.some(
    ({ reason }) => reason === WARNING_TRAILING_CENTRAL_DIRECTORY_DATA,
  );
  if (hasUncountedEntries) throw damaged();

  return files;
}

/** Each file's bytes, by path. It stops as soon as a file outgrows the size that the zip states. */
export async function unpack(files: FileEntry[]): Promise<Map<string, Uint8Array<ArrayBuffer>>> {
  const contents = new Map<string, Uint8Array<ArrayBuffer>>();

  try {
    for (const file of files) {
      // The checksum in the zip's index decides, whatever a file's own header repeats of it.
      const checks = { checkCrc32: true, checkLocalDirectory: false };

      contents.set(file.filename, await file.getData(new Uint8ArrayWriter(), checks));
    }
  } catch {
    throw damaged();
  }
  return contents;
}

function damaged(): Refusal {
  return new Refusal('bad_input', 'The file is damaged. Open it, and save a new copy.');
}

interface NewFile {
  name: string;
  input: string | Uint8Array;
}

/** An uncompressed zip. It takes the next file only once the last has been read from the stream. */
export function streamZip(files: AsyncIterable<NewFile>): Readable {
  const { readable, writable } = new TransformStream();
  const stream = Readable.fromWeb(readable);

  writeZip(writable, files).catch((error: Error) => stream.destroy(error));

  return stream;
}

async function writeZip(output: WritableStream, files: AsyncIterable<NewFile>) {
  const zip = new ZipWriter(output, { level: 0 });

  for await (const { name, input } of files) {
    await zip.add(name, new Uint8ArrayReader(Buffer.from(input)));
  }
  await zip.close();
}

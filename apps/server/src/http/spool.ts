import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { brokenOff } from './hang-up';

export const silenceMilliseconds = 60_000;
export const spoolPrefix = 'parish-upload-';

/**
 * Writes a request's body to a temporary file, and gives its path. The caller deletes it.
 * `onChunk` hears each chunk's length first, and throws to refuse the rest.
 */
export async function spool(body: Readable, onChunk: (bytes: number) => void): Promise<string> {
  const path = resolve(tmpdir(), spoolPrefix + randomUUID());
  const silence = setTimeout(() => body.destroy(), silenceMilliseconds);

  async function* checkedChunks() {
    // Destroying the body would close the connection before a refusal could be sent.
    const chunks: AsyncIterable<Buffer> = body.iterator({ destroyOnReturn: false });

    for await (const chunk of chunks) {
      silence.refresh();
      onChunk(chunk.length);
      yield chunk;
    }
  }

  try {
    await writeFile(path, checkedChunks(), { flag: 'wx', mode: 0o600 });
    return path;
  } catch (error) {
    await rm(path, { force: true });
    if (body.readableAborted) throw brokenOff();

    // The rest is discarded, since a browser reads no reply until it has sent everything.
    body.resume();
    throw error;
  } finally {
    clearTimeout(silence);
  }
}

/** Lends `work` a temporary folder for what is made from an upload. */
export async function withSpoolFolder<Result>(
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(resolve(tmpdir(), spoolPrefix));

  try {
    return await work(folder);
  } finally {
    // A reader that is being stopped may still add a file.
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}

// A process that is killed leaves its uploads on disk, and they may hold contact lists.
import { readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Log } from '../log';
import { spoolPrefix } from './spool';

// Other processes may share the folder, so only its age shows that a file has no owner.
const abandonedAfterMilliseconds = 60 * 60_000;
const millisecondsBetweenSweeps = 10 * 60_000;

/** Not a job for the worker, which may run on another machine. */
export function keepDeletingAbandonedUploads(log: Log): void {
  function sweep() {
    deleteAbandonedUploads(tmpdir()).catch((error: unknown) => {
      log.warn({ err: error }, 'the temporary folder could not be read');
    });
  }

  sweep();
  setInterval(sweep, millisecondsBetweenSweeps).unref();
}

export async function deleteAbandonedUploads(folder: string): Promise<void> {
  const uploads = (await readdir(folder)).filter((name) => name.startsWith(spoolPrefix));

  // A file may be gone by now, or be another user's.
  await Promise.allSettled(uploads.map((name) => deleteIfAbandoned(join(folder, name))));
}

async function deleteIfAbandoned(path: string): Promise<void> {
  const { mtimeMs } = await stat(path);

  if (Date.now() - mtimeMs > abandonedAfterMilliseconds) await rm(path, { recursive: true });
}

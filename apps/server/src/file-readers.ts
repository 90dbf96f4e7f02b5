import { extname, join } from 'node:path';
import pTimeout from 'p-timeout';
import type { IncomingFile } from './files/incoming-file';
import { createReaderPool } from './files/reader-pool';
import { createLane } from './http/lane';
import type { readers } from './readers';

type ReaderName = keyof typeof readers;
type ReaderOf<Name extends ReaderName> = Awaited<ReturnType<(typeof readers)[Name]>>;

/** A reader's arguments after the bytes, and its result. */
type SignatureOf<Name extends ReaderName> =
  ReaderOf<Name> extends (bytes: Buffer, ...args: infer Args) => infer Result
    ? { args: Args; result: Awaited<Result> }
    : never;

export interface FileReaders {
  /** Runs one of `readers` on a file, in another process. */
  read: <Name extends ReaderName>(
    reader: Name,
    file: IncomingFile,
    ...args: SignatureOf<Name>['args']
  ) => Promise<SignatureOf<Name>['result']>;
}

// It is a .ts file beside this one, and a .js file once both are built.
const entry = join(import.meta.dirname, `reader-main${extname(import.meta.filename)}`);

const processLimits = { seconds: 90, megabytes: 768, idleSeconds: 30, idleMegabytes: 256 };

// With two places, a parish holds one at most.
export const queueLimits = { places: 2, queueLength: 30, waitSeconds: 100 };

/** It starts no process until there is a file, and needs no closing. */
export function createFileReaders(): FileReaders {
  const runInProcess = createReaderPool(entry, processLimits);
  const lane = createLane(queueLimits);

  function read<Result>(reader: ReaderName, file: IncomingFile, ...args: unknown[]) {
    const { source, parishId, signal, onProgress } = file;
    const sender = { caller: parishId ?? 'publisher', hasHungUp: () => signal?.aborted ?? false };
    const result = lane(sender, () =>
      runInProcess<Result>({ reader, source, args }, signal, onProgress),
    );

    // The lane notices a hang-up only when the file's turn comes.
    return pTimeout(result, { milliseconds: Infinity, signal });
  }

  return { read };
}

import type { RefusalCode } from '@parish/contract';
import type { IncomingFile, Progress } from './incoming-file';

/** What the server sends to a reader process. */
export interface ReadTask<Args = unknown[]> {
  reader: string;
  source: IncomingFile['source'];
  args: Args;
}

/** What it gets back. An error loses its class on the way, so a refusal is sent as data. */
export type ReadOutcome<Result> =
  { result: Result } | { refusal: { code: RefusalCode; message: string } } | { fault: unknown };

export interface ReadAnswer<Result> {
  outcome: ReadOutcome<Result>;
  /** The memory that the process holds now. */
  megabytes: number;
}

/** A reader may report its progress any number of times before it answers. */
export type ReaderMessage<Result> = ReadAnswer<Result> | { progress: Progress };

import { readFile } from 'node:fs/promises';
import { setSourceMapsSupport } from 'node:module';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../refusal';
import type { ReportProgress } from './incoming-file';
import type { ReaderMessage, ReadOutcome, ReadTask } from './reader-messages';

type Reader = (bytes: Buffer, ...args: never[]) => unknown;
type Readers = Record<string, (reportProgress: ReportProgress) => Promise<Reader>>;

// It is a .ts file beside this one, and a .js file once both are built.
const watchdogFile = new URL(`reader-watchdog${extname(import.meta.filename)}`, import.meta.url);

/** The child's side of `createReaderPool`. The process ends when the server does. */
export function serveReaders(readers: Readers): void {
  new Worker(watchdogFile, { workerData: process.argv[2], execArgv: [] }).unref();

  // Node would keep the libraries' source maps in memory too, and those of PDF.js are large.
  setSourceMapsSupport(true, { nodeModules: false });

  // These may be sent to the server's whole process group, while it still finishes its requests.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

  process.on('message', (task: ReadTask<never[]>) => {
    void runTask(readers, task).then(sendAnswer);
  });
}

async function runTask(
  readers: Readers,
  { reader, source, args }: ReadTask<never[]>,
): Promise<ReadOutcome<unknown>> {
  try {
    const read = await readers[reader]?.((progress) => send({ progress }));
    if (!read) throw new Error(`There is no reader '${reader}'`);

    const bytes = typeof source === 'string' ? await readFile(source) : source;
    return { result: await read(bytes, ...args) };
  } catch (error) {
    if (!(error instanceof Refusal)) return { fault: error };

    return { refusal: { code: error.code, message: error.message } };
  }
}

function sendAnswer(outcome: ReadOutcome<unknown>): void {
  send({ outcome, megabytes: process.memoryUsage.rss() / 1024 / 1024 });
}

function send(message: ReaderMessage<unknown>): void {
  process.send?.(message);
}

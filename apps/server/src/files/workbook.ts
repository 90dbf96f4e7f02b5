import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { limits } from '@parish/contract';
import pLimit from 'p-limit';
import { Refusal } from '../refusal';
import type { Sheet, WorkbookAnswer, WorkbookTask } from './workbook-thread';
import { openZip, unpack } from './zip';

// Reading a workbook takes several times its size in memory, so only one is read at a time.
const maxUnpackedMegabytes = 40;
const enqueue = pLimit(1);

// A title and a header may stand above the rows that count.
const maxFilledRows = limits.spreadsheetRows + 20;

// It is a .ts file beside this one, and a .js file once both are built.
const threadFile = new URL(`workbook-thread${extname(import.meta.filename)}`, import.meta.url);

export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

/** Excel keeps an .xls file and any workbook that has a password in the same older container. */
export function isOldOrLockedWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from('d0cf11e0', 'hex').equals(bytes.subarray(0, 4));
}

/** Each sheet of an .xlsx file, as rows of text. A date is written like 2027-03-14. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const files = await openZip(bytes, maxUnpackedMegabytes);

  const answer = await enqueue(async () =>
    readInThread({ parts: await unpack(files), maxFilledRows }),
  );
  if (answer === 'too large') {
    throw new Refusal('too_large', 'The workbook is too large. Copy the list into a new one.');
  }
  if (answer === 'unreadable') {
    throw new Refusal('bad_input', 'The file is not an Excel workbook. Save it as .xlsx or CSV.');
  }
  return answer;
}

/** The library parses synchronously, which would block the event loop. */
function readInThread(task: WorkbookTask): Promise<WorkbookAnswer> {
  const buffers = [...task.parts.values()].map((part) => part.buffer);

  return new Promise((resolve, reject) => {
    new Worker(threadFile)
      .once('message', resolve)
      .once('error', reject)
      .postMessage(task, buffers);
  });
}

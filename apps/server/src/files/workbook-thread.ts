// The entry of the thread that reads one workbook. Node runs it as it is, so it imports only packages.
import { parentPort } from 'node:worker_threads';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import readXlsxFile, { type Row } from 'read-excel-file/universal';

export interface WorkbookTask {
  /** The unpacked workbook, by path. */
  parts: Map<string, Uint8Array<ArrayBuffer>>;
  maxFilledRows: number;
}

export interface Sheet {
  name: string;
  records: string[][];
}

export type WorkbookAnswer = Sheet[] | 'too large' | 'unreadable';

const maxSheetRows = 1_048_576;
const maxCells = 10_000_000;

parentPort?.once('message', (task: WorkbookTask) => {
  void readSheets(task).then((answer) => parentPort?.postMessage(answer));
});

async function readSheets(task: WorkbookTask): Promise<WorkbookAnswer> {
  try {
    if (isTooLarge(task)) return 'too large';

    const sheets = await readXlsxFile(await repack(task.parts));
    return sheets.map(({ sheet, data }) => ({ name: sheet, records: data.map(toRecord) }));
  } catch {
    return 'unreadable';
  }
}

/** The reader takes only a zip. In the uploaded one, it might find parts that we did not check. */
async function repack(parts: WorkbookTask['parts']): Promise<Uint8Array> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });

  for (const [path, part] of parts) {
    await zip.add(path, new Uint8ArrayReader(part));

    // Frees its memory before the reader takes its own.
    parts.delete(path);
  }
  return zip.close();
}

function toRecord(row: Row): string[] {
  return row.map((cell) => (cell instanceof Date ? dateOrTimeOf(cell) : String(cell ?? '')));
}

/** Excel keeps a time of day as a fraction of its calendar's first day, in 1899 or 1904. */
function dateOrTimeOf(cell: Date): string {
  const toTheMinute = new Date(Math.round(cell.getTime() / 60_000) * 60_000).toISOString();

  return toTheMinute < '1904-01-02' ? toTheMinute.slice(11, 16) : toTheMinute.slice(0, 10);
}

/** The reader fills in every blank up to the furthest cell, so one stray cell could fill memory. */
function isTooLarge({ parts, maxFilledRows }: WorkbookTask): boolean {
  let cells = 0;

  for (const [path, part] of parts) {
    if (!path.endsWith('.xml')) continue;

    const { lastRow, filledRows, filledColumns } = measureSheet(new TextDecoder().decode(part));
    cells += lastRow + filledRows * filledColumns;

    if (lastRow > maxSheetRows || filledRows > maxFilledRows || cells > maxCells) return true;
  }
  return false;
}

function measureSheet(xml: string) {
  const size = { lastRow: 0, filledRows: 0, filledColumns: 0 };
  let column = 0;

  for (const [tag, name] of xml.matchAll(/<(?:\w+:)?(row|c)\b[^<>]*>/g)) {
    const [, letters, digits] = /\sr=["']([A-Z]*)(\d+)/.exec(tag) ?? [];

    if (name === 'row') {
      size.lastRow = Math.max(size.lastRow + 1, Number(digits ?? 0));
      column = 0;
      continue;
    }

    column = letters ? columnNumber(letters) : column + 1;
    if (tag.endsWith('/>')) continue;

    size.filledRows = Math.max(size.lastRow, Number(digits ?? 0));
    size.filledColumns = Math.max(size.filledColumns, column);
  }
  return size;
}

/** A is 1, and AA is 27. */
function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters) number = number * 26 + parseInt(letter, 36) - 9;
  return number;
}

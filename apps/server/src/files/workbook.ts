import { limits } from '@parish/contract';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import { Refusal } from '../refusal';
import { checkUnpackedSize } from './unpacked-size';

// A workbook is read whole, in several times its size of memory. A CSV may be larger.
const maxUnpackedMegabytes = 40;
const maxSheetRows = 1_048_576;
const maxCells = 10_000_000;

// A title and a header may stand above the rows that count.
const maxFilledRows = limits.spreadsheetRows + 20;

export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

/** Each sheet of an .xlsx file, as rows of text. A date is written like 2027-03-14. */
export async function readWorkbook(bytes: Uint8Array) {
  await checkUnpackedSize(bytes, maxUnpackedMegabytes);

  try {
    checkCellCount(bytes);
    const sheets = await readXlsxFile(bytes);

    return sheets.map(({ sheet, data }) => ({ name: sheet, records: data.map(toRecord) }));
  } catch (error) {
    if (error instanceof Refusal) throw error;

    throw new Refusal('bad_input', 'The file is not an Excel workbook. Save it as .xlsx or CSV.');
  }
}

function toRecord(row: Row): string[] {
  return row.map((cell) =>
    cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''),
  );
}

/** The reader fills in every blank up to the furthest cell, so one stray cell could fill memory. */
function checkCellCount(bytes: Uint8Array): void {
  const parts = unzipSync(bytes, { filter: ({ name }) => name.endsWith('.xml') });
  let cells = 0;

  for (const part of Object.values(parts)) {
    const { lastRow, filledRows, filledColumns } = measureSheet(strFromU8(part));
    cells += lastRow + filledRows * filledColumns;

    if (lastRow > maxSheetRows || filledRows > maxFilledRows || cells > maxCells) {
      throw new Refusal('too_large', 'The workbook is too large. Copy the list into a new one.');
    }
  }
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

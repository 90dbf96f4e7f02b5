import { limits } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { Refusal, rowRefusal } from '../refusal';
import { checkLineCount, delimiters, peekAtCsv, quoteTextFormulas, readCsv } from './csv';
import { decodeText } from './decode-text';
import { isOldOrLockedWorkbook, isWorkbook, readWorkbook } from './workbook';

/** One way to read a file: a workbook's sheet, or a CSV file under one delimiter. */
export interface Table {
  sheetName?: string;
  firstRecords: string[][];
  records: () => string[][] | AsyncIterable<string[]>;
  hiddenRows: Set<number>;
}

interface Tables {
  tables: Table[];
  /** How many sheets that hold something are hidden. They are not among the tables. */
  hiddenSheets: number;
}

export interface Header {
  table: Table;
  /** 0 for a list that has no header. */
  row: number;
  headings: string[];
}

export interface TableRow {
  /** As a spreadsheet shows it: blank rows count, and line breaks within a cell do not. */
  row: number;
  record: string[];
  isHidden: boolean;
}

const rowsSearchedForHeader = 20;
const noBreakSpace = '\u00A0';

export async function tablesIn(bytes: Uint8Array): Promise<Tables> {
  if (bytes.length > limits.spreadsheetMegabytes * 1024 * 1024) {
    throw new Refusal('too_large', `The file is larger than ${limits.spreadsheetMegabytes} MB.`);
  }

  if (isOldOrLockedWorkbook(bytes)) {
    throw new Refusal(
      'bad_input',
      'The file has a password or is an old .xls. Save it as .xlsx without a password.',
    );
  }

  return isWorkbook(bytes) ? tablesInWorkbook(bytes) : tablesInCsv(bytes);
}

async function tablesInWorkbook(bytes: Uint8Array): Promise<Tables> {
  const sheets = (await readWorkbook(bytes)).filter(({ records }) => records.length > 0);

  const tables = sheets
    .filter(({ isHidden }) => !isHidden)
    .map(({ name, records, hiddenRows }) => ({
      sheetName: name,
      firstRecords: records.slice(0, rowsSearchedForHeader),
      records: () => records,
      hiddenRows,
    }));

  return { tables, hiddenSheets: sheets.length - tables.length };
}

async function tablesInCsv(bytes: Uint8Array): Promise<Tables> {
  const text = decodeText(bytes, 'The file is not UTF-8 text. Save it as "CSV UTF-8" or .xlsx.');
  checkLineCount(text);
  const csv = Buffer.from(quoteTextFormulas(text));

  const tables = await Promise.all(
    delimiters.map(async (delimiter) => ({
      firstRecords: await peekAtCsv(csv, delimiter, rowsSearchedForHeader),
      records: () => readCsv(csv, delimiter),
      hiddenRows: new Set<number>(),
    })),
  );

  return { tables, hiddenSheets: 0 };
}

export function refuseSeveralSheets(lists: Table[]): void {
  const sheetNames = new Set(lists.map(({ sheetName }) => sheetName));
  if (sheetNames.size <= 1) return;

  const names = [...sheetNames].join(', ');
  throw new Refusal('bad_input', `Several sheets hold a list: ${names}. Save each by itself.`);
}

/** Every row that is not blank. */
export async function* rowsBelow(header: Header): AsyncGenerator<TableRow> {
  const { table, headings } = header;
  let row = 0;
  let count = 0;

  for await (const record of table.records()) {
    row += 1;
    if (row <= header.row || record.every(isBlank)) continue;

    count += 1;
    if (count > limits.spreadsheetRows) {
      throw new Refusal('too_large', `The file has more than ${limits.spreadsheetRows} rows.`);
    }

    // In a CSV file this is an unquoted delimiter, which has shifted the cells after it.
    if (!table.sheetName && !record.slice(headings.length).every(isBlank)) {
      throw rowRefusal(row, 'it has more cells than the header has');
    }

    yield { row, record, isHidden: table.hiddenRows.has(row) };
  }
}

/** Trimmed, and empty if the cell is blank or missing. */
export function cellAt({ row, record }: Omit<TableRow, 'isHidden'>, index: number): string {
  const value = record[index]?.trim();
  if (!value) return '';
  if (value.includes('\0')) throw rowRefusal(row, 'it has a character that is not text');

  return value
    .replace(/^="([^"]*)"$/, '$1')
    .replace(/\r\n?/g, '\n')
    .replaceAll(noBreakSpace, ' ')
    .normalize();
}

/** A report says nothing of a file in which nothing is hidden. */
export function countHidden(rows: number, sheets: number): ImportReport['hidden'] {
  return rows + sheets > 0 ? { rows, sheets } : undefined;
}

export function isBlank(value: string): boolean {
  return value.trim() === '';
}

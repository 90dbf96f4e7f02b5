import { limits } from '@parish/contract';
import { Refusal, rowRefusal } from '../refusal';
import {
  type ColumnReading,
  describeColumns,
  type KnownColumns,
  placeColumns,
  type PlacedColumn,
} from './columns';
import { checkLineCount, delimiters, peekAtCsv, readCsv } from './csv';
import { decodeText } from './decode-text';
import { isOldOrLockedWorkbook, isWorkbook, readWorkbook } from './workbook';

export interface SpreadsheetRow {
  /** As a spreadsheet shows it: blank rows count, and line breaks within a cell do not. */
  row: number;
  /** Trimmed, under their column's name or else its heading in lower case. No cell is blank. */
  cells: Partial<Record<string, string>>;
}

export interface Spreadsheet {
  rows: SpreadsheetRow[];
  /** Every heading, in the file's order. */
  columns: ColumnReading[];
}

/** A column's name, or several of which one will do. */
type RequiredColumn = string | string[];

/** One way to read a file: a workbook's sheet, or a CSV file under one delimiter. */
interface Table {
  sheetName?: string;
  firstRecords: string[][];
  records: string[][] | AsyncIterable<string[]>;
}

interface Header {
  table: Table;
  row: number;
  headings: string[];
  columns: PlacedColumn[];
}

const rowsSearchedForHeader = 20;
const noBreakSpace = '\u00A0';

/** The rows of a CSV or .xlsx file below its header: the first row to name every required column. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  required: RequiredColumn[],
  known?: KnownColumns,
): Promise<SpreadsheetRow[]> {
  const { rows } = await readRowsAndColumns(bytes, required, known);

  return rows;
}

/** The same rows, for an import that also reports how it read the columns. */
export async function readRowsAndColumns(
  bytes: Uint8Array,
  required: RequiredColumn[],
  known?: KnownColumns,
): Promise<Spreadsheet> {
  if (bytes.length > limits.spreadsheetMegabytes * 1024 * 1024) {
    throw new Refusal('too_large', `The file is larger than ${limits.spreadsheetMegabytes} MB.`);
  }

  const header = findHeader(await tablesIn(bytes), required, known);
  refuseRepeatedHeadings(header);

  const rows: SpreadsheetRow[] = [];
  let row = 0;

  for await (const record of header.table.records) {
    row += 1;
    if (row <= header.row || record.every(isBlank)) continue;

    if (rows.length === limits.spreadsheetRows) {
      throw new Refusal('too_large', `The file has more than ${limits.spreadsheetRows} rows.`);
    }
    rows.push({ row, cells: cellsUnder(header, record, row) });
  }
  return { rows, columns: describeColumns(header.headings, header.columns) };
}

async function tablesIn(bytes: Uint8Array): Promise<Table[]> {
  if (isWorkbook(bytes)) {
    const sheets = await readWorkbook(bytes);

    return sheets.map(({ name, records }) => ({
      sheetName: name,
      firstRecords: records.slice(0, rowsSearchedForHeader),
      records,
    }));
  }

  if (isOldOrLockedWorkbook(bytes)) {
    throw new Refusal(
      'bad_input',
      'The file has a password or is an old .xls. Save it as .xlsx without a password.',
    );
  }

  const text = decodeText(bytes, 'The file is not UTF-8 text. Save it as "CSV UTF-8" or .xlsx.');
  checkLineCount(text);

  return Promise.all(
    delimiters.map(async (delimiter) => ({
      firstRecords: await peekAtCsv(bytes, delimiter, rowsSearchedForHeader),
      records: readCsv(bytes, delimiter),
    })),
  );
}

function findHeader(
  tables: Table[],
  required: RequiredColumn[],
  known: KnownColumns | undefined,
): Header {
  const headers: Header[] = [];
  const choices = required.map((names) => [names].flat());
  let fewestMissing = choices;

  for (const table of tables) {
    for (const [index, record] of table.firstRecords.entries()) {
      const columns = placeColumns(record, known);
      const missing = choices.filter(
        (names) => !columns.some(({ column }) => names.includes(column)),
      );

      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0) continue;

      headers.push({ table, row: index + 1, headings: record, columns });
    }
  }

  // A title such as "Email" can pass for a header, but the real one names more columns.
  const [best] = headers.sort((a, b) => b.columns.length - a.columns.length);
  if (!best) {
    const missing = fewestMissing.map((names) => names.join(' or ')).join(', ');
    throw new Refusal('bad_input', `The file has no column headed: ${missing}.`);
  }

  const sheetNames = new Set(headers.map(({ table }) => table.sheetName));
  if (sheetNames.size > 1) {
    const names = [...sheetNames].join(', ');
    throw new Refusal('bad_input', `Several sheets hold a list: ${names}. Save each by itself.`);
  }
  return best;
}

function refuseRepeatedHeadings({ row, columns }: Header): void {
  const seen = new Set<string>();

  for (const { heading } of columns) {
    if (seen.has(heading)) throw rowRefusal(row, `two columns are headed "${heading}"`);
    seen.add(heading);
  }
}

function cellsUnder(header: Header, record: string[], row: number): SpreadsheetRow['cells'] {
  // In a CSV file this is an unquoted delimiter, which has shifted the cells after it.
  if (!header.table.sheetName && !record.slice(header.headings.length).every(isBlank)) {
    throw rowRefusal(row, 'it has more cells than the header has');
  }

  const cells: SpreadsheetRow['cells'] = {};

  for (const { column, index } of header.columns) {
    const value = record[index]?.trim();
    if (!value || Object.hasOwn(cells, column)) continue;
    if (value.includes('\0')) throw rowRefusal(row, 'it has a character that is not text');

    cells[column] = value.replace(/\r\n?/g, '\n').replaceAll(noBreakSpace, ' ').normalize();
  }

  return cells;
}

function isBlank(value: string): boolean {
  return value.trim() === '';
}

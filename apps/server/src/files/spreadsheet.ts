import { CsvError, parse } from 'csv-parse/sync';
import { Refusal } from '../refusal';
import { decodeText } from './decode-text';

export interface SpreadsheetRow {
  /** As a spreadsheet shows it: blank rows count, and line breaks within a cell do not. */
  row: number;
  /** Trimmed, under their column's heading in lower case. A blank cell is left out. */
  cells: Partial<Record<string, string>>;
}

const maxMegabytes = 20;
const rowsSearchedForHeader = 20;
const delimiters = [',', ';', '\t'];
const noBreakSpace = '\u00A0';
const csvOptions = { relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] };

/** The rows of a CSV file below its header, which is the first row to name every required column. */
export function readSpreadsheet(bytes: Uint8Array, requiredColumns: string[]): SpreadsheetRow[] {
  if (bytes.length > maxMegabytes * 1024 * 1024) {
    throw new Refusal('too_large', `The file is larger than ${String(maxMegabytes)} MB.`);
  }

  const text = decodeText(bytes, 'The file is not UTF-8 text. Save it as "CSV UTF-8".');
  const { delimiter, headerRow, headings } = findHeader(text, requiredColumns);

  const repeated = headings.find((heading, index) => heading && headings.indexOf(heading) < index);
  if (repeated) throw rowRefusal(headerRow, `two columns are headed "${repeated}"`);

  return parseRecords(text, delimiter)
    .map((record, index) => ({ row: index + 1, values: record.map((value) => value.trim()) }))
    .filter(({ row, values }) => row > headerRow && values.some((value) => value !== ''))
    .map(({ row, values }) => ({ row, cells: cellsUnder(headings, values, row) }));
}

export function rowRefusal(row: number, fault: string): Refusal {
  return new Refusal('bad_input', `Row ${String(row)}: ${fault}.`);
}

function findHeader(text: string, requiredColumns: string[]) {
  let fewestMissing = requiredColumns;

  for (const delimiter of delimiters) {
    // Lenient, because under the wrong delimiter every quoted cell looks broken.
    const records = parse(text, {
      ...csvOptions,
      delimiter,
      relax_quotes: true,
      skip_records_with_error: true,
      to: rowsSearchedForHeader,
    });

    for (const [index, record] of records.entries()) {
      const headings = record.map((heading) => heading.trim().toLowerCase());
      const missing = requiredColumns.filter((column) => !headings.includes(column));

      if (missing.length === 0) return { delimiter, headerRow: index + 1, headings };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }

  throw new Refusal('bad_input', `The file has no column headed: ${fewestMissing.join(', ')}.`);
}

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...csvOptions, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;

    throw rowRefusal(Number(error.records) + 1, 'a quotation mark is unclosed or out of place');
  }
}

function cellsUnder(headings: string[], values: string[], row: number): SpreadsheetRow['cells'] {
  const cells = new Map<string, string>();

  for (const [index, value] of values.entries()) {
    if (value === '') continue;

    const heading = headings[index];
    if (heading === undefined) throw rowRefusal(row, 'it has more cells than the header has');
    if (value.includes('\0')) throw rowRefusal(row, 'it has a character that is not text');

    cells.set(heading, value.replace(/\r\n?/g, '\n').replaceAll(noBreakSpace, ' '));
  }

  return Object.fromEntries(cells);
}

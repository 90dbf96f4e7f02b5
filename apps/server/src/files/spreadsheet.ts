import type { ImportReport } from '@parish/contract/office';
import { Refusal, rowRefusal } from '../refusal';
import {
  type ColumnReading,
  describeColumns,
  type KnownColumns,
  placeColumns,
  type PlacedColumn,
} from './columns';
import {
  cellAt,
  countHidden,
  type Header,
  refuseSeveralSheets,
  rowsBelow,
  type Table,
  type TableRow,
  tablesIn,
} from './tables';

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
  hidden: ImportReport['hidden'];
}

/** A column's name, or several of which one will do. */
type RequiredColumn = string | string[];

interface PlacedHeader extends Header {
  columns: PlacedColumn[];
}

/**
 * The rows of a CSV or .xlsx file below its header: the first row to name every required column.
 * Rows and sheets that Excel hides are left out.
 */
export async function readSpreadsheet(
  bytes: Uint8Array,
  required: RequiredColumn[],
  known?: KnownColumns,
): Promise<SpreadsheetRow[]> {
  const { rows } = await readRowsAndColumns(bytes, required, known);

  return rows;
}

/** The same rows, for an import that also reports how it read the file. */
export async function readRowsAndColumns(
  bytes: Uint8Array,
  required: RequiredColumn[],
  known?: KnownColumns,
): Promise<Spreadsheet> {
  const { tables, hiddenSheets } = await tablesIn(bytes);
  const header = findHeader(tables, required, known);
  refuseRepeatedHeadings(header);

  const rows: SpreadsheetRow[] = [];
  let hiddenRows = 0;

  for await (const tableRow of rowsBelow(header)) {
    if (tableRow.isHidden) hiddenRows += 1;
    else rows.push({ row: tableRow.row, cells: cellsUnder(header.columns, tableRow) });
  }

  return {
    rows,
    columns: describeColumns(header.headings, header.columns),
    hidden: countHidden(hiddenRows, hiddenSheets),
  };
}

function findHeader(
  tables: Table[],
  required: RequiredColumn[],
  known: KnownColumns | undefined,
): PlacedHeader {
  const headers: PlacedHeader[] = [];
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

  refuseSeveralSheets(headers.map(({ table }) => table));
  return best;
}

function refuseRepeatedHeadings({ row, columns }: PlacedHeader): void {
  const seen = new Set<string>();

  for (const { heading } of columns) {
    if (seen.has(heading)) throw rowRefusal(row, `two columns are headed "${heading}"`);
    seen.add(heading);
  }
}

function cellsUnder(columns: PlacedColumn[], tableRow: TableRow): SpreadsheetRow['cells'] {
  const cells: SpreadsheetRow['cells'] = {};

  for (const { column, index } of columns) {
    const value = cellAt(tableRow, index);
    if (value && !Object.hasOwn(cells, column)) cells[column] = value;
  }

  return cells;
}

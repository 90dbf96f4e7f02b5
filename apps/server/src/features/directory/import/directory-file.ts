import type { ColumnReading } from '../../../files/columns';
import { type PackedList, packList } from '../../../files/packed-list';
import {
  readRowsAndColumns,
  type Spreadsheet,
  type SpreadsheetRow,
} from '../../../files/spreadsheet';
import { directoryColumns } from './listing';
import { createTextColumnReader, type RowTimes, textColumns } from './times/text-columns';

export interface DirectoryRow extends SpreadsheetRow {
  times: RowTimes;
}

export interface DirectoryFile {
  rows: PackedList<DirectoryRow>;
  columns: ColumnReading[];
  hidden: Spreadsheet['hidden'];
}

const requiredColumns = ['name', ['state', 'zip', 'street', 'latitude']];

/** A row's address is read later, by `readListing`, which needs the stored gazetteer. */
export async function readDirectoryFile(bytes: Uint8Array): Promise<DirectoryFile> {
  const sheet = await readRowsAndColumns(bytes, requiredColumns, {
    ...directoryColumns,
    ...textColumns,
  });

  return { rows: packList(withTimes(sheet)), columns: sheet.columns, hidden: sheet.hidden };
}

function* withTimes({ rows, columns }: Spreadsheet): Generator<DirectoryRow> {
  const readTimes = createTextColumnReader(columns);

  for (const row of rows) yield { ...row, times: readTimes(row) };
}

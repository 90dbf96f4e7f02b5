import { keepsToTwentyFourHours, limits } from '@parish/contract';
import { LRUCache } from 'lru-cache';
import type { ColumnReading } from '../../../../files/columns';
import { type PackedList, packList } from '../../../../files/packed-list';
import { readRowsAndColumns, type Spreadsheet } from '../../../../files/spreadsheet';
import { Refusal } from '../../../../refusal';
import { readId, tidy } from '../cells';
import { showsDayFirst } from './cells';
import { readTimeRow, timeRowColumns, type TimesFile } from './read-time-row';

export interface TimeRow {
  row: number;
  /** The ID by which the row names its parish. */
  listingId: string;
  reading: ReturnType<typeof readTimeRow>;
}

export interface TimeRows {
  rows: PackedList<TimeRow>;
  columns: ColumnReading[];
  hidden: Spreadsheet['hidden'];
}

const requiredColumns = ['parishId', 'start', ['day', 'pattern', 'date']];

/** A single date before `firstDate` has passed. */
export async function readTimesFile(bytes: Uint8Array, firstDate: string): Promise<TimeRows> {
  const sheet = await readRowsAndColumns(bytes, requiredColumns, timeRowColumns);

  return {
    rows: packList(readRows(sheet, describeFile(sheet, firstDate))),
    columns: sheet.columns,
    hidden: sheet.hidden,
  };
}

function* readRows({ rows }: Spreadsheet, file: TimesFile): Generator<TimeRow> {
  // Most rows, such as "Mass, Sun, 9:00 AM", are also some other parish's.
  const readings = new LRUCache<string, TimeRow['reading']>({ max: 20_000 });
  let timeCount = 0;

  for (const { row, cells } of rows) {
    const text = JSON.stringify({ ...cells, parishId: undefined });
    const reading = readings.get(text) ?? readTimeRow(cells, file);
    readings.set(text, reading);

    // The server holds them all at once, and one row can give a time for each day of the week.
    if ('times' in reading) timeCount += reading.times.length;
    if (timeCount > limits.timesPerFile) {
      throw new Refusal('too_large', `The file has more than ${limits.timesPerFile} times.`);
    }

    yield { row, listingId: readId(tidy(cells.parishId ?? '')).value ?? '', reading };
  }
}

function describeFile({ rows, columns }: Spreadsheet, firstDate: string): TimesFile {
  return {
    firstDate,
    hasTwentyFourHours: keepsToTwentyFourHours(rows.map(({ cells }) => cells.start ?? '')),
    hasDayFirst: rows.some(({ cells }) => showsDayFirst(cells.date ?? '')),
    hasCategories: columns.some(({ readAs }) => readAs === 'category'),
  };
}

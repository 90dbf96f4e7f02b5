import { wallTimeAt, weekdays, type TimeCategory } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../../../context';
import { headingOf } from '../../../../files/columns';
import { yieldingToEventLoop } from '../../../../files/in-batches';
import type { Spreadsheet } from '../../../../files/spreadsheet';
import type { ListedSchedule } from '../../../schedule/regular-times/list-schedules';
import { readId, tidy } from '../cells';
import { keepsToTwentyFourHours, showsDayFirst } from './cells';
import { readTimeRow, type TimesFile } from './read-time-row';
import { gatherNotes, type RowNote } from './row-notes';

interface ParishRows extends ListedSchedule {
  rowNotes: RowNote[];
  /** The numbers of the rows that were read. */
  rows: number[];
}

interface TimesSheet extends Required<Pick<ImportReport, 'skipped' | 'leftOut'>> {
  /** By parish. One that has no readable row is not here, and so keeps the times that it has. */
  schedules: Map<string, ParishRows>;
  /** The numbers of the rows that give only a standing note. */
  noteRows: number[];
}

export async function readTimesSheet(context: Context, sheet: Spreadsheet): Promise<TimesSheet> {
  const file = describeFile(context, sheet);
  const parishIds = await loadParishIds(context);
  const readings = new Map<string, ReturnType<typeof readTimeRow>>();
  const categories = new Set<TimeCategory>();
  const read: TimesSheet = {
    schedules: new Map(),
    noteRows: [],
    skipped: [],
    leftOut: [],
  };

  for await (const { row, cells } of yieldingToEventLoop(sheet.rows)) {
    const listingId = readId(tidy(cells.parishId ?? '')).value ?? '';
    const parishId = parishIds.get(listingId);
    if (!parishId) {
      read.skipped.push({ row, reason: 'No parish has its ID' });
      continue;
    }

    // Most rows, such as "Mass, Sun, 9:00 AM", are also some other parish's.
    const text = JSON.stringify({ ...cells, parishId: undefined });
    const reading = readings.get(text) ?? readTimeRow(cells, file);
    readings.set(text, reading);

    if ('skipped' in reading) {
      read.skipped.push({ row, reason: reading.skipped });
      continue;
    }

    const schedule = read.schedules.get(parishId) ?? {
      rows: [],
      times: [],
      notes: [],
      rowNotes: [],
      replaces: [],
    };
    schedule.rows.push(row);
    schedule.times.push(...reading.times.map((time) => ({ ...time, listingId })));
    schedule.rowNotes.push(...reading.notes);
    read.schedules.set(parishId, schedule);
    if (reading.times.length === 0) read.noteRows.push(row);

    for (const { category } of [...reading.times, ...reading.notes]) categories.add(category);
    for (const { column, reason } of reading.leftOut) {
      read.leftOut.push({ row, column: headingOf(sheet.columns, column), reason });
    }
  }

  const replaces = [...categories].map((category) => ({ category, weekdays }));

  for (const schedule of read.schedules.values()) {
    schedule.notes = gatherNotes(schedule.rowNotes);
    schedule.replaces = replaces;
  }
  return read;
}

function describeFile({ clock }: Context, { rows, columns }: Spreadsheet): TimesFile {
  return {
    // Today's date in the westernmost time zone of the United States.
    firstDate: wallTimeAt(clock.now(), 'Pacific/Pago_Pago').slice(0, 10),
    hasTwentyFourHours: keepsToTwentyFourHours(rows.map(({ cells }) => cells.start ?? '')),
    hasDayFirst: rows.some(({ cells }) => showsDayFirst(cells.date ?? '')),
    hasCategories: columns.some(({ readAs }) => readAs === 'category'),
  };
}

/** By each ID that a directory gave a parish, and by our own. */
async function loadParishIds({ db }: Context): Promise<Map<string, string>> {
  const names = await db
    .selectFrom('directoryNames')
    .select(['name', 'parishId'])
    .where('kind', '=', 'id')
    .unionAll(db.selectFrom('parishes').select(['id as name', 'id as parishId']))
    .execute();

  return new Map(names.map(({ name, parishId }) => [name, parishId]));
}

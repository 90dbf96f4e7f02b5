import { weekdays, type TimeCategory } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../../../context';
import { anyOf } from '../../../../db/expressions';
import { headingOf } from '../../../../files/columns';
import { batchesOf } from '../../../../files/packed-list';
import type { ListedSchedule } from '../../../schedule/regular-times/list-schedules';
import { gatherNotes, type RowNote } from './row-notes';
import type { TimeRow, TimeRows } from './times-file';

interface ParishRows extends ListedSchedule {
  rowNotes: RowNote[];
  /** The numbers of the rows that were read. */
  rows: number[];
}

interface GatheredTimes extends Required<Pick<ImportReport, 'skipped' | 'leftOut'>> {
  /** By parish. One that has no readable row is not here, and so keeps the times that it has. */
  schedules: Map<string, ParishRows>;
  /** The numbers of the rows that give only a standing note. */
  noteRows: number[];
}

/** Gathers the rows of a file of times into each parish's schedule. */
export async function gatherTimes(context: Context, sheet: TimeRows): Promise<GatheredTimes> {
  const categories = new Set<TimeCategory>();
  const read: GatheredTimes = {
    schedules: new Map(),
    noteRows: [],
    skipped: [],
    leftOut: [],
  };

  function addRow({ row, listingId, reading }: TimeRow, parishId: string | undefined) {
    if (!parishId) {
      read.skipped.push({ row, reason: 'No parish has its ID' });
      return;
    }

    if ('skipped' in reading) {
      read.skipped.push({ row, reason: reading.skipped });
      return;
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

  for await (const batch of batchesOf(sheet.rows)) {
    const listingIds = batch.map(({ listingId }) => listingId);
    const parishIds = await findParishIds(context, listingIds);

    for (const row of batch) addRow(row, parishIds.get(row.listingId));
  }

  const replaces = [...categories].map((category) => ({ category, weekdays }));

  for (const schedule of read.schedules.values()) {
    schedule.notes = gatherNotes(schedule.rowNotes);
    schedule.replaces = replaces;
  }
  return read;
}

/** By each ID that a directory gave a parish, and by our own. */
async function findParishIds({ db }: Context, listingIds: string[]): Promise<Map<string, string>> {
  const listed = anyOf([...new Set(listingIds)]);

  const names = await db
    .selectFrom('directoryNames')
    .select(['name', 'parishId'])
    .where('kind', '=', 'id')
    .where('name', '=', listed)
    .unionAll(
      db.selectFrom('parishes').select(['id as name', 'id as parishId']).where('id', '=', listed),
    )
    .execute();

  return new Map(names.map(({ name, parishId }) => [name, parishId]));
}

import { limits, type TimeCategory } from '@parish/contract';
import type { Context } from '../../../context';
import { headingOf } from '../../../files/columns';
import { inBatches } from '../../../files/in-batches';
import type { SpreadsheetRow } from '../../../files/spreadsheet';
import { listSchedules, parishesAtOnce } from '../../regular-times/list-schedules';
import { isEmpty, type GivenSchedule } from '../../regular-times/time';
import { readSchedule } from '../../written-schedule/read-schedule';
import { isPlaceholder } from '../cells';
import type { DirectoryImport } from '../match-rows';

const weekdays = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const kindsOfMass = [
  'Sunday',
  'Saturday',
  'Weekend',
  'Weekday',
  'Daily',
  'Holy Day',
  'Spanish',
  ...weekdays,
];

const withTimes = (...names: string[]) =>
  names.flatMap((name) => [name, `${name} times`, `${name} schedule`]);

/** Each column's name is the heading under which its cells are read as a written schedule. */
export const textColumns: Record<string, string[]> = {
  Masses: [...withTimes('mass'), 'misas', 'horario de misas'],
  'Saturday Vigil Masses': withTimes(
    'vigil',
    'vigil mass',
    'vigil masses',
    'saturday vigil',
    'saturday vigil mass',
  ),
  ...Object.fromEntries(
    kindsOfMass.map((kind) => [`${kind} Masses`, withTimes(kind, `${kind}s`, `${kind} mass`)]),
  ),
  Confessions: [...withTimes('confession', 'reconciliation'), 'confesiones'],
  Adoration: ['adoration times', 'adoration schedule', 'eucharistic adoration', 'adoracion'],
};

function categoryOf(column: string): TimeCategory {
  if (column === 'Confessions') return 'confession';

  return column === 'Adoration' ? 'adoration' : 'mass';
}

/** Stores the times in a directory's text columns, and gives the parishes whose times change. */
export async function importTextColumns(
  context: Context,
  rowsByParish: Map<string, SpreadsheetRow>,
  { report }: DirectoryImport,
  dryRun: boolean,
): Promise<string[]> {
  const columns = Object.keys(textColumns).filter((name) =>
    report.columns.some(({ readAs }) => readAs === name),
  );
  // Holy days give only a note, so that column alone must not take the weekly Masses away.
  const categories = new Set(columns.filter((name) => name !== 'Holy Day Masses').map(categoryOf));
  const changedIds: string[] = [];
  if (columns.length === 0) return changedIds;

  for await (const batch of inBatches([...rowsByParish], parishesAtOnce)) {
    const read = batch.map(([id, row]) => [id, readCells(row, columns, report)] as const);
    const schedules = new Map(read.filter(([, schedule]) => !isEmpty(schedule)));

    const listed = await listSchedules(context, { schedules, categories, dryRun });
    changedIds.push(...listed.changedIds);

    for (const { parishId, reason } of listed.refused) {
      report.leftOut.push({ row: rowsByParish.get(parishId)?.row ?? 0, column: 'Times', reason });
    }
  }
  return changedIds;
}

function readCells(
  { row, cells }: SpreadsheetRow,
  columns: string[],
  report: DirectoryImport['report'],
) {
  const schedule: GivenSchedule = { times: [], notes: [] };

  for (const column of columns) {
    const text = cells[column] ?? '';
    const leaveOut = (reason: string) =>
      report.leftOut.push({ row, column: headingOf(report.columns, column), reason });

    if (text.length > limits.writtenScheduleLength) {
      leaveOut(`It is over ${limits.writtenScheduleLength} characters long`);
    } else if (!isPlaceholder(text)) {
      const { times, notes, unread } = readSchedule(`${column}\n${text}`);

      report.timesRead += times.length;
      schedule.times.push(...times);
      schedule.notes.push(...notes);
      for (const line of unread) leaveOut(`"${line.text.slice(0, 100)}": ${line.reason}`);
    }
  }
  return schedule;
}

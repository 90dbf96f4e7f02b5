import { limits, weekdays, type Weekday } from '@parish/contract';
import type { Context } from '../../../../context';
import { headingOf } from '../../../../files/columns';
import { inBatches } from '../../../../files/in-batches';
import type { SpreadsheetRow } from '../../../../files/spreadsheet';
import {
  listSchedules,
  parishesAtOnce,
  type ListedSchedule,
  type SchedulePart,
} from '../../../schedule/regular-times/list-schedules';
import { isEmpty } from '../../../schedule/regular-times/time';
import { readSchedule } from '../../../schedule/written-schedule/read-schedule';
import { isPlaceholder } from '../cells';
import type { DirectoryImport } from '../match-rows';

interface TextColumn extends SchedulePart {
  /** Its cells are read as a written schedule under this heading. */
  heading: string;
  otherHeadings: string[];
}

function masses(kind: string, days: readonly Weekday[], ...others: string[]): TextColumn {
  const otherHeadings = [kind, `${kind}s`, `${kind} mass`, ...others];

  return { heading: `${kind} Masses`, otherHeadings, category: 'mass', weekdays: days };
}

const mondayToFriday = weekdays.slice(1, 6);

const allColumns: TextColumn[] = [
  {
    heading: 'Masses',
    otherHeadings: ['mass', 'misas', 'horario de misas'],
    category: 'mass',
    weekdays,
  },
  masses('Weekend', ['SA', 'SU']),
  masses('Saturday Vigil', ['SA'], 'vigil', 'vigil mass', 'vigil masses'),
  masses('Weekday', mondayToFriday),
  masses('Daily', mondayToFriday),
  masses('Sunday', ['SU']),
  masses('Monday', ['MO']),
  masses('Tuesday', ['TU']),
  masses('Wednesday', ['WE']),
  masses('Thursday', ['TH']),
  masses('Friday', ['FR']),
  masses('Saturday', ['SA']),
  masses('Holy Day', []),
  masses('Spanish', []),
  {
    heading: 'Confessions',
    otherHeadings: ['confession', 'reconciliation', 'confesiones'],
    category: 'confession',
    weekdays,
  },
  {
    heading: 'Adoration',
    otherHeadings: ['eucharistic adoration', 'adoracion'],
    category: 'adoration',
    weekdays,
  },
];

export const textColumns = Object.fromEntries(
  allColumns.map(({ heading, otherHeadings }) => {
    const longer = [heading, ...otherHeadings].flatMap((name) => [
      `${name} times`,
      `${name} schedule`,
    ]);

    return [heading, [...otherHeadings, ...longer]];
  }),
);

/** Stores the times in a directory's text columns, and gives the parishes whose times change. */
export async function importTextColumns(
  context: Context,
  rowsByParish: Map<string, SpreadsheetRow>,
  { report }: DirectoryImport,
  dryRun: boolean,
): Promise<string[]> {
  const columns = allColumns.filter(({ heading }) =>
    report.columns.some(({ readAs }) => readAs === heading),
  );
  const changedIds: string[] = [];
  if (columns.length === 0) return changedIds;

  for await (const batch of inBatches([...rowsByParish], parishesAtOnce)) {
    const read = batch.map(([id, row]) => [id, readCells(row, columns, report)] as const);
    const schedules = new Map(read.filter(([, schedule]) => !isEmpty(schedule)));

    const listed = await listSchedules(context, { schedules, dryRun });
    changedIds.push(...listed.changedIds);

    for (const { parishId, reason } of listed.refused) {
      report.leftOut.push({ row: rowsByParish.get(parishId)?.row ?? 0, column: 'Times', reason });
    }
  }
  return changedIds;
}

function readCells(
  { row, cells }: SpreadsheetRow,
  columns: TextColumn[],
  report: DirectoryImport['report'],
) {
  const schedule: ListedSchedule = { times: [], notes: [], replaces: [] };

  for (const column of columns) {
    const text = cells[column.heading] ?? '';
    const leaveOut = (reason: string) =>
      report.leftOut.push({ row, column: headingOf(report.columns, column.heading), reason });

    if (text.length > limits.writtenScheduleLength) {
      leaveOut(`It is over ${limits.writtenScheduleLength} characters long`);
    } else if (isPlaceholder(text)) {
      schedule.replaces.push(column);
    } else {
      const { times, notes, unread } = readSchedule(`${column.heading}\n${text}`);

      // A cell that is not understood takes away none of the times that the parish has.
      if (times.length > 0 || unread.length === 0) schedule.replaces.push(column);

      report.timesRead += times.length;
      schedule.times.push(...times);
      schedule.notes.push(...notes);
      for (const line of unread) leaveOut(`"${line.text.slice(0, 100)}": ${line.reason}`);
    }
  }
  return schedule;
}

import { limits, weekdays, type Weekday } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { type ColumnReading, headingOf } from '../../../../files/columns';
import type { SpreadsheetRow } from '../../../../files/spreadsheet';
import type { ListedSchedule, SchedulePart } from '../../../schedule/regular-times/list-schedules';
import { readSchedule } from '../../../schedule/written-schedule/read-schedule';
import { isPlaceholder } from '../cells';

/** What the text columns of one row of a directory give. */
export interface RowTimes extends Required<Pick<ImportReport, 'leftOut'>> {
  schedule: ListedSchedule;
}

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

export function createTextColumnReader(header: ColumnReading[]) {
  const columns = allColumns.filter(({ heading }) =>
    header.some(({ readAs }) => readAs === heading),
  );

  return (row: SpreadsheetRow) => readCells(row, columns, header);
}

function readCells(
  { row, cells }: SpreadsheetRow,
  columns: TextColumn[],
  header: ColumnReading[],
): RowTimes {
  const schedule: ListedSchedule = { times: [], notes: [], replaces: [] };
  const leftOut: RowTimes['leftOut'] = [];

  for (const column of columns) {
    const text = cells[column.heading] ?? '';
    const leaveOut = (reason: string) =>
      leftOut.push({ row, column: headingOf(header, column.heading), reason });

    if (text.length > limits.writtenScheduleLength) {
      leaveOut(`It is over ${limits.writtenScheduleLength} characters long`);
    } else if (isPlaceholder(text)) {
      schedule.replaces.push(column);
    } else {
      const { times, notes, unread } = readSchedule(`${column.heading}\n${text}`);

      // A cell that is not understood takes away none of the times that the parish has.
      if (times.length > 0 || unread.length === 0) schedule.replaces.push(column);

      schedule.times.push(...times);
      schedule.notes.push(...notes);
      for (const line of unread) leaveOut(`"${line.text.slice(0, 100)}": ${line.reason}`);
    }
  }
  return { schedule, leftOut };
}

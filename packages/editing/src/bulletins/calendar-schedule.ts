// A schedule that was filled from the calendar has a `week`, and the calendar's rows have an `origin`.
import { isWrittenRow, type Block, type ScheduleRow, type ScheduleWeek } from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import { languages } from '@parish/liturgy/vocabulary';
import { formatDate, localeOf } from '@parish/presentation';

export function editRow(row: ScheduleRow, changes: Partial<ScheduleRow>): ScheduleRow {
  return { ...row, ...changes, origin: row.origin && 'edited' };
}

/** The calendar's rows, then those that staff added. The first filling replaces every row. */
export function fillSchedule(block: Block, week: ScheduleWeek, fresh: ScheduleRow[]) {
  const added = block.week ? lastingRows(block, block.week.firstDay, week.firstDay) : [];
  const filled = fresh.map((row): ScheduleRow =>
    row.origin ? row : { ...row, origin: 'calendar' },
  );

  return { week, rows: [...filled, ...added] };
}

/** Fills a schedule from another week, unless that would lose something that staff typed. */
export function moveSchedule(block: Block, week: ScheduleWeek, fresh: ScheduleRow[]): Block {
  const rows = [...fresh];

  for (const edited of block.rows?.filter(({ origin }) => origin === 'edited') ?? []) {
    const index = rows.findIndex(({ label, origin }) => label === edited.label && !origin);
    if (index !== -1) rows[index] = edited;
  }

  const moved = fillSchedule(block, week, rows);
  return losesTypedRows(block, moved.rows) ? block : { ...block, ...moved };
}

export function losesTypedRows({ rows = [] }: Block, kept: ScheduleRow[]): boolean {
  return rows.some((row) => row.origin !== 'calendar' && isWrittenRow(row) && !kept.includes(row));
}

/** The rows that staff added, less those for a day of the old week that the new one has passed. */
export function lastingRows({ rows = [] }: Block, oldFirstDay: string, newFirstDay: string) {
  const added = rows.filter(({ origin }) => !origin);
  if (newFirstDay <= oldFirstDay) return added;

  // A printed week often begins with the vigil, and ends with the next Sunday.
  const oldWeek = datesBetween(addDays(oldFirstDay, -1), addDays(oldFirstDay, 7));
  const passedDays = oldWeek.filter((date) => date < newFirstDay).map(patternOfDate);

  return added.filter(({ label }) => !passedDays.some((pattern) => pattern.test(label)));
}

/** Matches "Jan. 4", "January 4th", "4 de enero" and "1/4". */
function patternOfDate(date: string): RegExp {
  const day = `0?${Number(date.slice(8))}(st|nd|rd|th)?`;
  const monthNumber = `0?${Number(date.slice(5, 7))}`;
  const month = languages
    .map((language) => formatDate(date, 'monthAndDay', localeOf(language)))
    .flatMap((words) => words.match(/[a-z]{3,}/i) ?? [])
    .flatMap((name) => [name, name.slice(0, 4), name.slice(0, 3)])
    .join('|');

  const forms = [`(${month})\\.? ${day}`, `${day} (de )?(${month})`, `${monthNumber}/${day}`];
  return new RegExp(`\\b(${forms.join('|')})\\b(?!:\\d)`, 'i');
}

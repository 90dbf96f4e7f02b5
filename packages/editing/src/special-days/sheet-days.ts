import type { AddedTime, DaySheet, SheetTime, SuggestedTime } from '@parish/contract';
import { keyOfTime } from './sheet-draft';

/** One line of a sheet. Its `start` and `end` are on the parish's clock. */
export interface SheetRow extends SuggestedTime {
  key: string;
  /** Only an added time can be edited on the sheet. */
  origin: 'added' | 'regular' | 'other';
  allDay: boolean;
  /** False for what lasts all day, or began on an earlier one. */
  hasHour: boolean;
  isOn: boolean;
  mayCountForFeast: boolean;
  mayBePassionLiturgy: boolean;
}

export interface SheetDay {
  date: string;
  name: string | null;
  closed: boolean;
  /** A holy day's eve has only its Masses for the feast here, and cannot be closed. */
  isEve: boolean;
  rows: SheetRow[];
}

type Line = Omit<SheetRow, 'hasHour' | 'isOn' | 'mayCountForFeast' | 'mayBePassionLiturgy'>;

/**
 * Each day of a sheet, with its regular and added times in one list, by the clock. A time is placed
 * by its hour in `unedited`, so that its row does not jump away while its hour is being changed.
 */
export function daysOfSheet(sheet: DaySheet, unedited: AddedTime[] = []): SheetDay[] {
  const eve = sheet.eve ? [{ ...sheet.eve, name: null, isEve: true }] : [];
  const days = sheet.days.map((day) => ({ ...day, isEve: false }));

  return [...eve, ...days].map((day) => ({ ...day, rows: rowsOn(sheet, day, unedited) }));
}

/** An ordinary day needs no answer. Any other is confirmed only by saving it. */
export function awaitsConfirmation({ kind, savedAt, times }: DaySheet): boolean {
  return kind !== 'ordinary' && (savedAt === null || times.some(({ suggested }) => suggested));
}

/** Whether parishioners already see the time as cancelled. */
export function isCancelledOn(saved: DaySheet, { key }: SheetRow): boolean {
  const suggestion = saved.times.find((time) => time.suggested && keyOfTime(time) === key);
  if (suggestion) return suggestion.occurrence.cancelled;

  return daysOfSheet(saved).some(({ rows }) => rows.some((row) => row.key === key && !row.isOn));
}

function rowsOn(
  sheet: DaySheet,
  { date, closed }: Omit<SheetDay, 'rows'>,
  unedited: AddedTime[],
): SheetRow[] {
  const placeOf = (line: Line) => (unedited.find(({ id }) => id === line.key) ?? line).start;
  const lines = [
    ...sheet.times.filter((time) => time.date === date).map(lineOfTime),
    ...sheet.added.filter(({ start }) => start.startsWith(date)).map(lineOfAdded),
  ];

  return lines
    .sort((a, b) => placeOf(a).localeCompare(placeOf(b)))
    .map((line) => {
      const isOn = closed ? line.keptIfClosed : line.kept;
      const isMass = line.category === 'mass';
      const hasHour = !line.allDay && line.start.startsWith(date);
      const isWithinDay = hasHour && line.end.startsWith(date);
      const mayBeLiturgy = isWithinDay && (isMass || line.category === 'event');

      return {
        ...line,
        hasHour,
        isOn,
        mayCountForFeast: isOn && isMass && sheet.feastDates.includes(date),
        mayBePassionLiturgy: isOn && mayBeLiturgy && date === sheet.goodFriday,
      };
    });
}

function lineOfTime(time: SheetTime): Line {
  const { title, category, start, end, allDay, language, church, repeats } = time.occurrence;

  return {
    ...time,
    key: keyOfTime(time),
    origin: repeats ? 'regular' : 'other',
    title,
    category,
    start: start.slice(0, 16),
    end: end.slice(0, 16),
    allDay,
    language,
    churchId: church?.id ?? null,
  };
}

function lineOfAdded(time: AddedTime): Line {
  return { ...time, key: time.id, origin: 'added', allDay: false };
}

import { type AddedTime, type SheetTime, TimeAnswer } from '@parish/contract';
import { lastsSeveralDays, touches } from '../events/day-status';
import type { Entry, StoredSheet } from './stored-sheet';

/** An entry's rows on the sheet, with the answers by which it now stands. */
export function rowsOf(sheet: StoredSheet, entry: Entry): SheetTime[] {
  const { occurrence } = entry;

  return rowDatesOf(sheet, entry).map((date) => ({
    date,
    occurrence,
    ...keepingOf(entry, date, sheet.closedDates.includes(date)),
    countsForFeast: occurrence.countsFor === sheet.date,
    passionLiturgy: occurrence.passionLiturgy === true,
    suggested: false,
  }));
}

/** True of an event of that day alone, which the sheet may edit and delete. */
export function isAdded(entry: Entry): boolean {
  const { repeats, occasion, allDay, localDate } = entry.occurrence;

  return (
    !repeats && !occasion && !allDay && !lastsSeveralDays(entry) && entry.dates.includes(localDate)
  );
}

export function toAddedTime(row: SheetTime): AddedTime {
  const { eventId, title, category, start, end, church, language } = row.occurrence;

  return {
    id: eventId,
    title,
    category,
    start: start.slice(0, 16),
    end: end.slice(0, 16),
    churchId: church?.id ?? null,
    language,
    ...TimeAnswer.parse(row),
  };
}

/** What runs overnight has one row. A closed day decides for it, and so has that row. */
function rowDatesOf({ closedDates }: StoredSheet, entry: Entry): string[] {
  if (lastsSeveralDays(entry)) return entry.dates;

  const closed = entry.dates.filter((date) => closedDates.includes(date));

  return [...closed, ...entry.dates].slice(0, 1);
}

function keepingOf(entry: Entry, date: string, isClosed: boolean) {
  const { cancelled, cancelReason } = entry.occurrence;
  const { change } = entry.slot;
  const daysOff = change?.daysOff ?? [];

  if (lastsSeveralDays(entry)) {
    const isOn = !cancelled && !daysOff.includes(date);

    return { kept: isClosed ? !cancelled : isOn, keptIfClosed: isOn };
  }
  if (!isClosed) return { kept: !cancelled, keptIfClosed: false };

  const isCancelledByStaff =
    change?.cancelled === true || daysOff.some((day) => touches(entry, day));

  return { kept: !isCancelledByStaff && !cancelReason, keptIfClosed: !cancelled };
}

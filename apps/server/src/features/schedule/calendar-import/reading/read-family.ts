import { type EventFields, guessLanguage, guessOccasion, Rule } from '@parish/contract';
import type { SourceEvent } from '../source-event';
import { onCalendarClock } from './calendar-clock';
import { checkedTimes } from './checked-times';
import type { Family, Parsed } from './gather-families';
import { readChanges, timesOf } from './read-changes';
import { type Entry, readEntry } from './read-entry';
import { type ParishClock, readSeries } from './read-series';
import { categoryOfTitle } from './read-title';
import { reasonOf, Unreadable } from './unreadable';
import type { CalendarZone, FindZone } from './zones';

interface Clocks {
  clock: ParishClock;
  findZone: FindZone;
  calendarZone: CalendarZone | undefined;
}

export const privateReason = 'It is marked private or confidential';

const partNames = new Map([
  ['location', 'Place'],
  ['dtend', 'End'],
  ['duration', 'Length'],
  ['rdate', 'An added date'],
  ['exdate', 'A removed date'],
]);

/** One event, with the entries that each replace one of its dates. A damaged entry is skipped. */
export function readFamily(family: Family, { clock, findZone, calendarZone }: Clocks) {
  if (family.exceptions.some(changesRange)) {
    throw new Unreadable('It changes a range of dates at once, which cannot be imported');
  }

  const zoneOf: FindZone = (tzid) =>
    calendarZone && !tzid ? calendarZone.toParishTime : findZone(tzid);

  const entry = readEntry(family.component, zoneOf);
  if (!entry.title) throw new Unreadable('It has no title');

  const exceptions = [];
  const skipped = [];
  const leftOut = partsLeftOut(family, entry);

  for (const parsed of family.exceptions) {
    try {
      const exception = readEntry(parsed.component, zoneOf, entry.title);

      if (exception.isPrivate) {
        skipped.push({ row: parsed.row, reason: privateReason });
      } else if (!exception.isCancelled) {
        checkedTimes(timesOf(exception));
        leftOut.push(...partsLeftOut(parsed, exception));
      }
      exceptions.push(exception);
    } catch (error) {
      skipped.push({ row: parsed.row, reason: reasonOf(error) });
    }
  }

  const series = onCalendarClock({ ...entry, rrule: checkedRule(entry) }, exceptions, calendarZone);

  return { source: readEvent(series.entry, series.exceptions, clock), skipped, leftOut };
}

function changesRange({ component }: Parsed): boolean {
  return Boolean(component.getFirstProperty('recurrence-id')?.getFirstParameter('range'));
}

function partsLeftOut({ row, damaged }: Parsed, entry: Entry) {
  const names = [...new Set([...damaged, ...entry.damaged])];
  const reason = `It cannot be read, so “${entry.title}” comes without it`;

  return names
    .flatMap((name) => partNames.get(name) ?? [])
    .map((column) => ({ row, column, reason }));
}

function readEvent(entry: Entry, exceptions: Entry[], clock: ParishClock): SourceEvent {
  const { moves, rrule, ...times } = readSeries(entry, clock);

  const fields: EventFields = {
    title: entry.title,
    category: categoryOfTitle(entry.title),
    occasion: guessOccasion(entry.title),
    location: entry.location || null,
    ...checkedTimes({ ...times, allDay: entry.start.isDate }),
    rrule,
    churchId: null,
    notes: null,
    language: guessLanguage(entry.title),
  };

  return { fields, changes: readChanges({ entry, exceptions, fields, moves }, clock.timezone) };
}

function checkedRule({ rrule }: Entry): string | null {
  if (rrule === null) return null;

  const { data, error } = Rule.safeParse(rrule);
  if (error) throw new Unreadable(`Its rule ${error.issues.map(({ message }) => message).join()}`);

  return data;
}

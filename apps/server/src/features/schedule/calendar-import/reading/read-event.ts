import { guessCategory, Rule, type EventFields } from '@parish/contract';
import type { SourceEvent } from '../source-event';
import { checkedTimes } from './checked-times';
import { readChanges } from './read-changes';
import type { Entry } from './read-entry';
import { readSeries, type ParishClock } from './read-series';
import { Unreadable } from './unreadable';

/** `exceptions` are the entries that each replace one date of the event. */
export function readEvent(entry: Entry, exceptions: Entry[], clock: ParishClock): SourceEvent {
  const { moves, rrule, ...times } = readSeries({ ...entry, rrule: checkedRule(entry) }, clock);
  if (!entry.title) throw new Unreadable('It has no title');

  const fields: EventFields = {
    title: entry.title,
    category: guessCategory(entry.title),
    location: entry.location || null,
    ...checkedTimes({ ...times, allDay: entry.start.isDate }),
    rrule,
    churchId: null,
    notes: null,
    language: null,
  };

  return { fields, changes: readChanges({ entry, exceptions, fields, moves }, clock.timezone) };
}

function checkedRule({ rrule }: Entry): string | null {
  if (rrule === null) return null;

  const { data, error } = Rule.safeParse(rrule);
  if (error) throw new Unreadable(`Its rule ${error.issues.map(({ message }) => message).join()}`);

  return data;
}

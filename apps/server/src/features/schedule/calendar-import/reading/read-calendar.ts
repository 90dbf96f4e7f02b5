import { type EventFields, guessCategory, guessOccasion, Rule } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import type ICAL from 'ical.js';
import { Refusal } from '../../../../refusal';
import type { SourceEvent } from '../source-event';
import { checkChangedDates, countListedDates } from './changed-dates-limit';
import { checkedTimes } from './checked-times';
import { gatherFamilies, type Parsed } from './gather-families';
import { readChanges } from './read-changes';
import { type Entry, isCancelled, isPrivate, readEntry } from './read-entry';
import { type ParishClock, readSeries } from './read-series';
import { splitCalendar } from './split-calendar';
import { malformedReason, Unreadable } from './unreadable';
import { createZoneFinder } from './zones';

export interface CalendarEvent {
  /** The same in every export of the event. */
  key: string;
  row: number;
  source: SourceEvent;
}

export interface Calendar {
  name: string | null;
  events: CalendarEvent[];
  /** The keys of events that must not be shown: private ones, and series that are called off. */
  withheld: Set<string>;
  /** The keys of events that are in the calendar but could not be read. */
  unreadable: Set<string>;
  skipped: ImportReport['skipped'];
}

const privateReason = 'It is marked private or confidential';

export function readCalendar(bytes: Uint8Array, clock: ParishClock): Calendar {
  const sections = splitCalendar(bytes);
  checkChangedDates(countListedDates(sections.events));

  const findZone = createZoneFinder(sections.zones, clock.timezone);
  const entryOf = ({ component }: Parsed) => readEntry(component, findZone);

  const { families, ...faults } = gatherFamilies(sections.events);
  const calendar: Calendar = { name: sections.name, events: [], withheld: new Set(), ...faults };
  let changedDates = 0;

  for (const family of families) {
    const { key, row, component, exceptions } = family;

    try {
      const reason = reasonToWithhold(component);
      if (reason) {
        calendar.withheld.add(key);
        calendar.skipped.push(...[family, ...exceptions].map(({ row }) => ({ row, reason })));
        continue;
      }

      const source = readEvent(entryOf(family), exceptions.map(entryOf), clock);
      calendar.events.push({ key, row, source });

      changedDates += source.changes.length;
      checkChangedDates(changedDates);

      for (const { row } of exceptions.filter((each) => isPrivate(each.component))) {
        calendar.skipped.push({ row, reason: privateReason });
      }
    } catch (error) {
      if (error instanceof Refusal) throw error;

      // The libraries throw plain errors at a value that they cannot read.
      const reason = error instanceof Unreadable ? error.message : malformedReason;
      calendar.unreadable.add(key);
      calendar.skipped.push({ row, reason });
    }
  }

  return calendar;
}

function reasonToWithhold(component: ICAL.Component) {
  if (isPrivate(component)) return privateReason;

  const isCalledOff = isCancelled(component) && component.hasProperty('rrule');
  return isCalledOff ? 'The whole series is cancelled' : undefined;
}

/** `exceptions` are the entries that each replace one date of the event. */
function readEvent(entry: Entry, exceptions: Entry[], clock: ParishClock): SourceEvent {
  const { moves, rrule, ...times } = readSeries({ ...entry, rrule: checkedRule(entry) }, clock);
  if (!entry.title) throw new Unreadable('It has no title');

  const fields: EventFields = {
    title: entry.title,
    category: guessCategory(entry.title),
    occasion: guessOccasion(entry.title),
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

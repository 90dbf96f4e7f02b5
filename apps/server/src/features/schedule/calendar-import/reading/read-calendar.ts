import type { ImportReport } from '@parish/contract/office';
import type ICAL from 'ical.js';
import type { SourceEvent } from '../source-event';
import { checkChangedDates, countListedDates } from './changed-dates-limit';
import { gatherFamilies } from './gather-families';
import { linkPieces, namesOfSeries, type Piece } from './link-pieces';
import { isPrivate, titleOf } from './read-entry';
import { privateReason, readFamily } from './read-family';
import type { ParishClock } from './read-series';
import { splitCalendar } from './split-calendar';
import { reasonOf } from './unreadable';
import { calendarZoneOf, createZoneFinder } from './zones';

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
  /** The damaged parts of events that were read without them. */
  leftOut: NonNullable<ImportReport['leftOut']>;
}

export function readCalendar(bytes: Uint8Array, clock: ParishClock): Calendar {
  const { name, tzid, ...sections } = splitCalendar(bytes);
  checkChangedDates(countListedDates(sections.events));

  const findZone = createZoneFinder(sections.zones, clock.timezone);
  const calendarZone = calendarZoneOf(tzid, findZone);

  const { families, ...faults } = gatherFamilies(sections.events);
  const calendar: Calendar = { name, events: [], withheld: new Set(), leftOut: [], ...faults };
  const pieces: Piece[] = [];
  let changedDates = 0;

  for (const family of families) {
    const { key, row, uid, component, exceptions } = family;

    try {
      const reason = reasonToWithhold(component);
      if (reason) {
        calendar.withheld.add(key);
        calendar.skipped.push(...[family, ...exceptions].map(({ row }) => ({ row, reason })));
        continue;
      }

      const { source, skipped, leftOut } = readFamily(family, { clock, findZone, calendarZone });
      const event = { key, row, source };

      calendar.events.push(event);
      calendar.skipped.push(...skipped);
      calendar.leftOut.push(...leftOut);
      if (source.fields.rrule) pieces.push({ event, names: namesOfSeries(uid, component) });

      changedDates += source.changes.length;
      checkChangedDates(changedDates);
    } catch (error) {
      calendar.unreadable.add(key);
      calendar.skipped.push({ row, reason: reasonOf(error) });
    }
  }

  linkPieces(pieces, clock.timezone);
  return calendar;
}

function reasonToWithhold(component: ICAL.Component) {
  if (isPrivate(component)) return privateReason;

  const isCalledOff = component.hasProperty('rrule') && titleOf(component).isCancelled;
  return isCalledOff ? 'The whole series is cancelled' : undefined;
}

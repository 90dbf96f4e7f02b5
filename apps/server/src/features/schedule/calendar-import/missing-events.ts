// A parish may import several calendars' files, so each event remembers which calendar it came with.
import { randomUUID } from 'node:crypto';
import { calendarLimits } from '@parish/contract/office';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { type Known, likenessOf, selectSplitFrom } from './known-events';
import type { Calendar } from './reading/read-calendar';

/** A calendar is known by its name, or by the events that it shares with an earlier import. */
export function calendarIdOf({ name }: Calendar, known: Map<string, Known>): string {
  const [shared] = known.values();

  return name ?? shared?.calendarId ?? randomUUID();
}

/** The coming events that an earlier file of this calendar had, and this one lacks. */
export async function loadMissing(
  db: Database,
  parishId: string,
  { name, events, withheld, unreadable }: Calendar,
  known: Map<string, Known>,
  thisMorning: string,
) {
  const ids = new Set([name, ...[...known.values()].map(({ calendarId }) => calendarId)]);
  const inFile = [...known.keys(), ...withheld, ...unreadable];

  const absent = await db
    .selectFrom('importedEvents')
    .innerJoin('events', 'events.id', 'eventId')
    .select([
      'key',
      'title',
      'location',
      'localStart as start',
      'localEnd as end',
      'allDay',
      'rrule',
    ])
    .select(selectSplitFrom)
    .where('importedEvents.parishId', '=', parishId)
    .where('feedId', 'is', null)
    .where('calendarId', '=', anyOf([...ids].filter((id) => id !== null)))
    .where((row) => row.not(row('key', '=', anyOf(inFile))))
    .where('endsBy', '>=', thisMorning)
    .orderBy('localStart')
    .limit(calendarLimits.events)
    .execute();
  if (absent.length === 0) return [];

  // Some programs give every event a new UID in each export.
  const likenesses = new Set(events.map(({ source }) => likenessOf(source.fields)));

  return absent.filter((event) => !likenesses.has(likenessOf(event)));
}

// What the parish already has of a calendar's events.
import type { EventFields } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { inBatches } from '../../../files/in-batches';
import { giveWay } from '../../../give-way';
import type { Calendar, CalendarEvent } from './reading/read-calendar';
import { SourceEvent } from './source-event';

export interface Destination {
  parishId: string;
  /** Null for a file. */
  feedId: string | null;
}

export const selectSplitFrom = sql<string | null>`source ->> 'splitFrom'`.as('splitFrom');

export type Known = Awaited<ReturnType<typeof loadByKeys>>[number];

/** By key, the rows of those among these events that were imported before. */
export async function loadKnown(db: Database, parishId: string, events: { key: string }[]) {
  const known = new Map<string, Known>();

  for await (const keys of inBatches(events.map(({ key }) => key))) {
    for (const row of await loadByKeys(db, parishId, keys)) known.set(row.key, row);
  }
  return known;
}

/** A source may hold thousands of dates, so it comes as text, to be parsed in its turn. */
function loadByKeys(db: Database, parishId: string, keys: string[]) {
  return db
    .selectFrom('importedEvents')
    .leftJoin('events', 'events.id', 'eventId')
    .select(['key', 'feedId', 'calendarId', 'eventId', 'held', 'approved', 'beforeHold'])
    .select('category as shownAs')
    .select((row) => row.cast<string | null>('source', 'text').as('sourceJson'))
    .where('importedEvents.parishId', '=', parishId)
    .where('key', '=', anyOf(keys))
    .execute();
}

/** The event as it was last imported. */
export function sourceOf({ sourceJson }: Known): unknown {
  return JSON.parse(sourceJson ?? 'null');
}

export function baseOf(known: Known): SourceEvent {
  return SourceEvent.parse(sourceOf(known));
}

/** None for an event that is not on the parish's calendar. */
export function earlierOf(known: Known | undefined) {
  return known?.eventId ? [{ key: known.key, eventId: known.eventId, base: baseOf(known) }] : [];
}

/** Its row is never deleted, so that a later import does not bring the event back. */
export function isTurnedAway({ eventId, held }: Pick<Known, 'eventId' | 'held'>): boolean {
  return eventId === null && !held;
}

export async function loadApprovedKeys(db: Database, parishId: string) {
  const approved = await db
    .selectFrom('importedEvents')
    .select('key')
    .where('parishId', '=', parishId)
    .where('approved', '=', true)
    .execute();

  return new Set(approved.map(({ key }) => key));
}

/** A file may be one calendar of several, so only a feed removes what it lacks unasked. */
export async function loadLeaving(
  db: Database,
  { parishId, feedId }: Destination,
  { events, withheld, unreadable }: Calendar,
) {
  const present = new Set([...events.map(({ key }) => key), ...unreadable]);
  const candidates = await db
    .selectFrom('importedEvents')
    .select(['key', 'eventId', 'held'])
    .select(selectSplitFrom)
    .where('parishId', '=', parishId)
    .where((row) => {
      const isWithheld = row('key', '=', anyOf([...withheld]));

      return feedId ? isWithheld.or('feedId', '=', feedId) : isWithheld;
    })
    .execute();

  return candidates.filter(
    (each) => !isTurnedAway(each) && (withheld.has(each.key) || !present.has(each.key)),
  );
}

/** For knowing a new event that was typed in by hand, or exported again under a new UID. */
export async function loadLikenesses(
  db: Database,
  parishId: string,
  newEvents: CalendarEvent[],
  leaving: Pick<Known, 'eventId'>[],
) {
  const starts = new Set(newEvents.map(({ source }) => source.fields.start));
  const leavingIds = new Set(leaving.map(({ eventId }) => eventId));
  const likenesses = new Set<string>();

  for await (const batch of inBatches([...starts])) {
    const events = await db
      .selectFrom('events')
      .select(['id', 'title', 'localStart as start', 'rrule', 'location'])
      .where('parishId', '=', parishId)
      .where('localStart', '=', anyOf(batch))
      .execute();

    for (const event of events) {
      if (!leavingIds.has(event.id)) likenesses.add(likenessOf(event));
      await giveWay();
    }
  }
  return likenesses;
}

export function likenessOf(event: Pick<EventFields, 'title' | 'start' | 'rrule' | 'location'>) {
  return JSON.stringify([event.title, event.start, event.rrule, event.location]);
}

import type { EventFields } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../db/database';
import type { Calendar, CalendarEvent } from './reading/read-calendar';
import { SourceEvent } from './source-event';

export type Update = CalendarEvent & { eventId: string; base: SourceEvent };

/** All that an import would do. A preview stops here. */
export interface Plan {
  publish: (CalendarEvent & { beforeHold?: unknown })[];
  hold: CalendarEvent[];
  update: Update[];
  /** Events that a feed published unseen as worship, and that are now something else. */
  holdAgain: Update[];
  /** The keys of events that were imported from a file, and now come with the feed. */
  adopt: string[];
  /** The keys of events that leave the parish's calendar. */
  withdraw: string[];
  skipped: ImportReport['skipped'];
}

export interface Destination {
  parishId: string;
  /** Null for a file. */
  feedId: string | null;
}

type Known = Awaited<ReturnType<typeof loadKnown>>[number];

export async function planImport(
  db: Database,
  { parishId, feedId }: Destination,
  calendar: Calendar,
): Promise<Plan> {
  const known = await loadKnown(db, parishId);
  const knownByKey = new Map(known.map((each) => [each.key, each]));
  const leaving = findLeaving(known, feedId, calendar);
  const likenesses = await loadLikenesses(db, parishId, leaving);

  const plan: Plan = {
    publish: [],
    hold: [],
    update: [],
    holdAgain: [],
    adopt: [],
    withdraw: leaving.map(({ key }) => key),
    skipped: [...calendar.skipped],
  };

  for (const event of calendar.events) {
    const { key, row, source } = event;
    const before = knownByKey.get(key);
    const skip = (why: string) =>
      plan.skipped.push({ row, reason: `“${source.fields.title}” ${why}` });

    if (before && isTurnedAway(before)) {
      skip('was deleted or declined here');
    } else if (feedId && before?.feedId && before.feedId !== feedId) {
      skip('already comes with another followed calendar');
    } else if (before?.eventId) {
      if (feedId && !before.feedId) plan.adopt.push(key);
      if (isDeepStrictEqual(before.source, source)) continue;

      const update = { ...event, eventId: before.eventId, base: SourceEvent.parse(before.source) };
      const isUnseen = (feedId ?? before.feedId) !== null && !before.approved;

      if (isUnseen && isWorship(update.base) && !isWorship(source)) plan.holdAgain.push(update);
      else plan.update.push(update);
    } else if (!before && likenesses.has(likenessOf(source.fields))) {
      skip('is already on the calendar');
    } else if (!feedId || isWorship(source)) {
      plan.publish.push({ ...event, beforeHold: before?.beforeHold });
    } else if (!isDeepStrictEqual(before?.source, source)) {
      plan.hold.push(event);
    }
  }

  plan.skipped.sort((a, b) => a.row - b.row);
  return plan;
}

function isWorship({ fields }: SourceEvent): boolean {
  return fields.category !== 'event';
}

function loadKnown(db: Database, parishId: string) {
  return db.selectFrom('importedEvents').selectAll().where('parishId', '=', parishId).execute();
}

/** Its row is kept for good, so that it does not come back. */
function isTurnedAway({ eventId, held }: Known): boolean {
  return eventId === null && !held;
}

/** A file may be one calendar of several, so only a feed takes away what it no longer has. */
function findLeaving(known: Known[], feedId: string | null, calendar: Calendar): Known[] {
  const present = new Set([...calendar.events.map(({ key }) => key), ...calendar.unreadable]);
  const hasLeftFeed = (each: Known) =>
    feedId !== null && each.feedId === feedId && !present.has(each.key);

  return known.filter(
    (each) => !isTurnedAway(each) && (calendar.withheld.has(each.key) || hasLeftFeed(each)),
  );
}

/** For knowing an event that was typed in by hand, or exported again under a new UID. */
async function loadLikenesses(db: Database, parishId: string, leaving: Known[]) {
  const leavingIds = new Set(leaving.map(({ eventId }) => eventId));
  const events = await db
    .selectFrom('events')
    .select(['id', 'title', 'localStart as start', 'rrule', 'location'])
    .where('parishId', '=', parishId)
    .execute();

  return new Set(events.filter(({ id }) => !leavingIds.has(id)).map(likenessOf));
}

function likenessOf(event: Pick<EventFields, 'title' | 'start' | 'rrule' | 'location'>): string {
  return JSON.stringify([event.title, event.start, event.rrule, event.location]);
}

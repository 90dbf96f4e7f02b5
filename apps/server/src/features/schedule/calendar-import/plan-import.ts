import { isDeepStrictEqual } from 'node:util';
import { mentionsConfession, type EventFields } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import type { Database } from '../../../db/database';
import { looksLikeHome, looksPublic } from './looks-public';
import type { Calendar, CalendarEvent } from './reading/read-calendar';
import { setDatesAside } from './set-dates-aside';
import { SourceEvent } from './source-event';

export type Update = CalendarEvent & { eventId: string; base: SourceEvent };

/** All that an import would do. A preview stops here. */
export interface Plan {
  publish: (CalendarEvent & { beforeHold?: unknown })[];
  hold: CalendarEvent[];
  /** Single dates of a series, whose own titles or places wait for approval. */
  holdDates: CalendarEvent[];
  update: Update[];
  /** A feed's public events whose new titles or places need approval. */
  holdAgain: Update[];
  /** The keys of events that were imported from a file, and now come with the feed. */
  adopt: string[];
  /** The keys of events that leave the parish's calendar. */
  withdraw: string[];
  /** How many of those were public, and not only waiting. */
  removed: number;
  unchanged: number;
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
  const approvedKeys = new Set(known.filter(({ approved }) => approved).map(({ key }) => key));

  // A file may be an export of a calendar that is also followed.
  const comesWithFeed = (key: string) => Boolean(feedId ?? knownByKey.get(key)?.feedId);
  const entries = calendar.events.map((event) =>
    comesWithFeed(event.key)
      ? setDatesAside(event, approvedKeys, knownByKey.get(event.key)?.shownAs)
      : { event, dates: [] },
  );

  const present = entries.flatMap(({ event, dates }) => [event, ...dates]);
  const leaving = findLeaving(known, feedId, { ...calendar, events: present });
  const likenesses = await loadLikenesses(db, parishId, leaving);

  const plan: Plan = {
    publish: [],
    hold: [],
    holdDates: [],
    update: [],
    holdAgain: [],
    adopt: [],
    withdraw: leaving.map(({ key }) => key),
    removed: leaving.filter(({ eventId }) => eventId).length,
    unchanged: 0,
    skipped: [...calendar.skipped],
  };

  for (const { event, dates } of entries) {
    const { key, row, source } = event;
    const before = knownByKey.get(key);

    const why = whySkipped(source, before, feedId, likenesses);
    if (why) {
      plan.skipped.push({ row, reason: `“${source.fields.title}” ${why}` });
      continue;
    }

    for (const date of dates) {
      if (feedId && isNews(date, knownByKey.get(date.key))) plan.holdDates.push(date);
    }

    if (before?.eventId) {
      if (feedId && !before.feedId) plan.adopt.push(key);
      if (!isNews(event, before)) {
        plan.unchanged += 1;
        continue;
      }

      const update = { ...event, eventId: before.eventId, base: SourceEvent.parse(before.source) };

      if (comesWithFeed(key) && needsApprovalAgain(update, before)) plan.holdAgain.push(update);
      else plan.update.push(update);
    } else if (!feedId || isPublicWorship(source)) {
      plan.publish.push({ ...event, beforeHold: before?.beforeHold });
    } else if (isNews(event, before)) {
      plan.hold.push(event);
    } else {
      plan.unchanged += 1;
    }
  }

  plan.skipped.sort((a, b) => a.row - b.row);
  return plan;
}

function whySkipped(
  { fields }: SourceEvent,
  before: Known | undefined,
  feedId: string | null,
  likenesses: Set<string>,
): string | undefined {
  if (!before) return likenesses.has(likenessOf(fields)) ? 'is already on the calendar' : undefined;
  if (isTurnedAway(before)) return 'was deleted or declined here';

  const isAnotherFeeds = feedId && before.feedId && before.feedId !== feedId;
  return isAnotherFeeds ? 'already comes with another followed calendar' : undefined;
}

function isNews({ source }: CalendarEvent, before: Known | undefined): boolean {
  if (!before) return true;

  return !isTurnedAway(before) && !isDeepStrictEqual(before.source, source);
}

function isPublicWorship({ fields }: SourceEvent): boolean {
  return (
    fields.category !== 'event' && looksPublic(fields.title) && !looksLikeHome(fields.location)
  );
}

function needsApprovalAgain({ base, source }: Update, { approved, shownAs }: Known): boolean {
  const { title, location } = source.fields;
  const isRenamed = title !== base.fields.title;
  const isMovedToHome = location !== base.fields.location && looksLikeHome(location);
  if (isPublicWorship(source) || !(isRenamed || isMovedToHome)) return false;

  const wasPublishedUnseen = !approved && base.fields.category !== 'event';
  return wasPublishedUnseen || shownAs === 'confession' || mentionsConfession(title);
}

function loadKnown(db: Database, parishId: string) {
  return db
    .selectFrom('importedEvents')
    .leftJoin('events', 'events.id', 'eventId')
    .selectAll('importedEvents')
    .select('category as shownAs')
    .where('importedEvents.parishId', '=', parishId)
    .execute();
}

/** Its row is never deleted, so that a later import does not bring the event back. */
function isTurnedAway({ eventId, held }: Known): boolean {
  return eventId === null && !held;
}

/** A file may be one calendar of several, so only a feed removes the events that it lacks. */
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

import { isDeepStrictEqual } from 'node:util';
import { mentionsConfession } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import type { Database } from '../../../db/database';
import { giveWay } from '../../../give-way';
import {
  type Destination,
  isTurnedAway,
  type Known,
  likenessOf,
  loadApprovedKeys,
  loadKnown,
  loadLeaving,
  loadLikenesses,
  sourceOf,
} from './known-events';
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

export async function planImport(
  db: Database,
  destination: Destination,
  calendar: Calendar,
): Promise<Plan> {
  const { parishId, feedId } = destination;
  const known = await loadKnown(db, parishId, calendar.events);
  const approvedKeys = await loadApprovedKeys(db, parishId);

  // A file may be an export of a calendar that is also followed.
  const comesWithFeed = (key: string) => Boolean(feedId ?? known.get(key)?.feedId);
  const entries = [];

  for (const event of calendar.events) {
    entries.push(
      comesWithFeed(event.key)
        ? setDatesAside(event, approvedKeys, known.get(event.key)?.shownAs)
        : { event, dates: [] },
    );
    await giveWay();
  }

  const datesAside = entries.flatMap(({ dates }) => dates);
  const knownDates = await loadKnown(db, parishId, datesAside);

  const present = [...calendar.events, ...datesAside];
  const leaving = await loadLeaving(db, destination, { ...calendar, events: present });

  const newEvents = calendar.events.filter(({ key }) => !known.has(key));
  const likenesses = await loadLikenesses(db, parishId, newEvents, leaving);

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
    await giveWay();

    const { key, row, source } = event;
    const before = known.get(key);

    const why = whySkipped(source, before, feedId, likenesses);
    if (why) {
      plan.skipped.push({ row, reason: `“${source.fields.title}” ${why}` });
      continue;
    }

    for (const date of dates) {
      if (feedId && isNews(date, knownDates.get(date.key))) plan.holdDates.push(date);
    }

    if (before?.eventId) {
      if (feedId && !before.feedId) plan.adopt.push(key);
      if (!isNews(event, before)) {
        plan.unchanged += 1;
        continue;
      }

      const update = {
        ...event,
        eventId: before.eventId,
        base: SourceEvent.parse(sourceOf(before)),
      };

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

  return !isTurnedAway(before) && !isDeepStrictEqual(sourceOf(before), source);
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

import { isDeepStrictEqual } from 'node:util';
import { plainTitle } from '@parish/contract';
import { isPublicWorship, needsApprovalAgain } from './approval';
import { baseOf, isTurnedAway, type Known, likenessOf, sourceOf } from './known-events';
import { looksLikeHome } from './looks-public';
import type { Earlier } from './plan-rewrites';
import type { CalendarEvent } from './reading/read-calendar';
import { baseOfTwin, findTwin, isGivenByTyped, type TypedEvents } from './typed-twins';

/** What the parish already has. */
export interface Holdings {
  feedId: string | null;
  known: Map<string, Known>;
  likenesses: Set<string>;
  typed: TypedEvents;
}

export type Decision =
  | { action: 'skip'; why: string }
  | { action: 'publish' | 'hold' | 'keepHeld' | 'keep' | 'update' }
  | { action: 'holdAgain' | 'joinTwin'; earlier: Earlier };

const turnedAway: Decision = { action: 'skip', why: 'was deleted or declined here' };

/** `sibling` is the piece of the same series, imported earlier, that a new piece goes on from. */
export function decideEvent(event: CalendarEvent, holdings: Holdings, sibling?: Known): Decision {
  const before = holdings.known.get(event.key);

  if (before) return decideKnown(event, before, holdings.feedId);
  if (sibling && !sibling.held) return decideNewPiece(event, sibling, holdings.feedId);
  return decideNew(event, holdings);
}

function decideKnown(event: CalendarEvent, before: Known, feedId: string | null): Decision {
  const { key, source } = event;
  const { eventId } = before;

  if (isTurnedAway(before)) return turnedAway;
  if (feedId && before.feedId && before.feedId !== feedId) {
    return { action: 'skip', why: 'already comes with another followed calendar' };
  }

  if (!eventId) {
    if (!feedId || isPublicWorship(source)) return { action: 'publish' };
    return { action: isNews(event, before) ? 'hold' : 'keepHeld' };
  }
  if (!isNews(event, before)) return { action: 'keep' };

  // A file may be an export of a calendar that is also followed.
  if ((feedId ?? before.feedId) && needsApprovalAgain(baseOf(before), source, before)) {
    return { action: 'holdAgain', earlier: { key, eventId, base: baseOf(before) } };
  }
  return { action: 'update' };
}

function decideNewPiece(
  { source }: CalendarEvent,
  sibling: Known,
  feedId: string | null,
): Decision {
  if (isTurnedAway(sibling)) return turnedAway;

  const mustWait = feedId && needsApprovalAgain(baseOf(sibling), source, sibling);
  return { action: mustWait ? 'hold' : 'update' };
}

function decideNew(
  { key, source }: CalendarEvent,
  { feedId, likenesses, typed }: Holdings,
): Decision {
  const { fields } = source;
  const isPublic = !feedId || isPublicWorship(source);
  const twin = findTwin(typed, fields);

  // A title that staff have typed themselves needs no approval.
  const isTyped = twin && plainTitle(twin.title) === plainTitle(fields.title);

  if (twin && (isPublic || (isTyped && !looksLikeHome(fields.location)))) {
    const earlier = { key, eventId: twin.id, base: baseOfTwin(twin, fields) };

    return { action: 'joinTwin', earlier };
  }

  // A series that cancels a date is needed, so that the typed time is called off with it.
  const cancelsDate = source.changes.some(({ cancelled }) => cancelled);

  if (likenesses.has(likenessOf(fields)) || (!cancelsDate && isGivenByTyped(typed, fields))) {
    return { action: 'skip', why: 'is already on the calendar' };
  }
  return { action: isPublic ? 'publish' : 'hold' };
}

export function isNews({ source }: CalendarEvent, before: Known | undefined): boolean {
  if (!before) return true;

  return !isTurnedAway(before) && !isDeepStrictEqual(sourceOf(before), source);
}

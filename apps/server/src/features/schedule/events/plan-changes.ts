import type { AffectedDate } from '@parish/contract';
import type { Selectable } from 'kysely';
import type { OccurrenceChanges } from '../../../db/tables';
import { carriedChange, notMoved } from './carry-changes';
import { DayAnswers, hasAnswers } from './day-answers';
import { newDaysFor } from './new-days';
import { endOf } from './piece-ends';
import type { Rewrite } from './pieces';
import { givesStart } from './recurrence';
import { type StoredEvent, usualEndOf } from './stored-event';

type Change = Selectable<OccurrenceChanges>;

/** A change with the piece that had its date, and the piece that now covers that date. */
interface Handover {
  change: Change;
  from: StoredEvent;
  to: StoredEvent;
}

/**
 * What becomes of a series' cancellations, moves and notes. Each stays with its date, whatever the
 * new hour. If the series leaves that date, it goes to the day that takes its place.
 */
export function planChanges(changes: Change[], rewrite: Rewrite) {
  const handovers = changes.flatMap((change) => toHandover(change, rewrite) ?? []);
  const byStart = new Map<string, Change>();
  const affected: AffectedDate[] = [];

  for (const handover of handovers.filter((each) => !isAffected(each))) {
    const kept = onItsDate(handover);
    if (kept && !byStart.has(kept.originalStart)) byStart.set(kept.originalStart, kept);
  }

  for (const handover of handovers.filter(isAffected)) {
    const { change, from } = handover;
    const { originalStart, cancelled, movedStart } = change;
    const heir = newDaysFor(originalStart, from, rewrite).find(({ start }) =>
      affected.every(({ newStart }) => newStart !== start),
    );
    affected.push({ originalStart, cancelled, movedStart, newStart: heir?.start ?? null });

    // A cancellation that is passed on does not also wait on its old date.
    const left = onItsDate({ ...handover, change: { ...change, cancelled: cancelled && !heir } });
    if (left) byStart.set(left.originalStart, left);
    if (!heir) continue;

    const passedOn = passedTo(heir.piece, heir.start, change);
    byStart.set(heir.start, withWaiting(passedOn, byStart.get(heir.start)));
  }

  return { changes: [...byStart.values()], affected };
}

function toHandover(change: Change, { before, after }: Rewrite): Handover | undefined {
  const from = before.find(({ id }) => id === change.eventId);
  const to = after.find((piece) => change.originalStart <= endOf(piece)) ?? after.at(-1);

  return from && to && { change, from, to };
}

/** True of a date that staff changed by itself, and that the series now leaves. */
function isAffected({ change, from, to }: Handover): boolean {
  const hasOwnTime = change.movedStart !== null && !change.routine;
  if (!change.cancelled && !hasOwnTime && change.details === null) return false;
  if (from.rrule === null || !givesStart(from, change.originalStart)) return false;

  const carried = carriedChange(change, from, to);

  return !carried || !givesStart(to, carried.originalStart);
}

function onItsDate({ change, from, to }: Handover): Change | undefined {
  const carried = carriedChange({ ...change, eventId: to.id }, from, to);
  if (!carried) return onlyAnswersOf({ ...change, eventId: to.id });

  // New times for an event that happens once are meant for that very occurrence.
  const isRetimed = from.localStart !== to.localStart || from.localEnd !== to.localEnd;
  const isOnlyDate = to.rrule === null && carried.originalStart === to.localStart;

  return isRetimed && isOnlyDate ? { ...carried, ...notMoved } : carried;
}

function passedTo(piece: StoredEvent, start: string, change: Change): Change {
  const isUsual = change.movedStart === start && change.movedEnd === usualEndOf(piece, start);

  return { ...change, ...(isUsual && notMoved), eventId: piece.id, originalStart: start };
}

/** What staff said on a special day's sheet waits on its date, in case the series returns to it. */
function onlyAnswersOf(change: Change): Change | undefined {
  if (!hasAnswers(change)) return undefined;

  return { ...change, ...notMoved, details: null };
}

/** What waits on a date holds for whatever comes to take place on it. */
function withWaiting(change: Change, waiting: Change | undefined): Change {
  if (!waiting || change.movedStart) return change;

  const cancelled = change.cancelled || waiting.cancelled;

  return { ...change, ...DayAnswers.parse(waiting), cancelled };
}

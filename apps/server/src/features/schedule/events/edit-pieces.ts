import {
  addMinutes,
  endlessRule,
  EventDetails,
  minutesBetween,
  minutesInWeek,
} from '@parish/contract';
import { addDays, sundayOnOrAfter } from '@parish/liturgy/dates';
import { endingAt, endingBy, endOf, noEnd, withoutOverlaps } from './piece-ends';
import { dayFrom, firstDateOf, haveSameDays } from './series-days';
import type { StoredEvent } from './stored-event';

/** One piece as staff opened it, and as they left it. The end of `edited` is the whole series'. */
export interface Edit {
  opened: StoredEvent;
  edited: StoredEvent;
}

const plainFields = [...EventDetails.keyof().options, 'season'] as const;

/** Gives every piece what the edit changed. In all else the pieces go on differing. */
export function editPieces(pieces: StoredEvent[], edit: Edit): StoredEvent[] {
  const { opened, edited } = edit;
  if (pieces.length === 1 || edited.rrule === null) return [edited];

  const changed = pieces.map((piece, index) => {
    const rewritten = piece.id === opened.id ? edited : withEdit(piece, edit);
    const next = pieces[index + 1];
    if (!next) return endingAt(rewritten, endOf(edited));

    const ownEnd = runsOnTo(piece, next, edit) ? noEnd : endOf(piece);

    return endingBy(endingAt(rewritten, ownEnd), endOf(edited));
  });
  const left = withoutOverlaps(changed);

  return left.length > 0 ? left : [edited];
}

/** When dates shift, none may fall between two pieces. A pause of a week or more was meant. */
function runsOnTo(piece: StoredEvent, next: StoredEvent, { opened, edited }: Edit): boolean {
  const nextMoves = next.id === opened.id && firstDateOf(edited) !== firstDateOf(opened);
  const datesShift = nextMoves || !haveSameDays(opened, edited);

  return datesShift && minutesBetween(endOf(piece), next.localStart) < minutesInWeek;
}

function withEdit(piece: StoredEvent, edit: Edit): StoredEvent {
  const { opened, edited } = edit;
  const changedFields = plainFields.filter((name) => opened[name] !== edited[name]);
  const { rrule, firstDate } = daysAfter(piece, edit);
  const { allDay, time, minutes } = hoursAfter(piece, edit);
  const localStart = `${firstDate}T${time}`;

  return {
    ...piece,
    ...Object.fromEntries(changedFields.map((name) => [name, edited[name]])),
    allDay,
    localStart,
    localEnd: addMinutes(localStart, minutes),
    rrule,
  };
}

function daysAfter(piece: StoredEvent, edit: Edit) {
  const { opened, edited } = edit;
  const hasNewDays = !haveSameDays(opened, edited);
  const isOvertaken =
    opened.localStart < piece.localStart && firstDateOf(piece) < firstDateOf(edited);
  if (!hasNewDays && !isOvertaken) return { rrule: piece.rrule, firstDate: firstDateOf(piece) };

  const days = hasNewDays ? edited : piece;
  const ownFrom = movesWithinItsWeek(edit) ? startOfFirstWeek(piece) : firstDateOf(piece);
  const from = isOvertaken ? firstDateOf(edited) : ownFrom;

  return { rrule: days.rrule && endlessRule(days.rrule), firstDate: dayFrom(days, from) ?? from };
}

/** True if staff moved a weekly time's first date to another day of that week, as all pieces then do. */
function movesWithinItsWeek({ opened, edited }: Edit): boolean {
  const first = firstDateOf(edited);
  const isOnceAWeek = dayFrom(edited, addDays(first, 1)) === addDays(first, 7);
  const isSameWeek = startOfFirstWeek(opened) === startOfFirstWeek(edited);

  return isOnceAWeek && isSameWeek && first !== firstDateOf(opened);
}

/** A week runs from Monday to Sunday. */
function startOfFirstWeek(piece: StoredEvent): string {
  return addDays(sundayOnOrAfter(firstDateOf(piece)), -6);
}

function hoursAfter(piece: StoredEvent, { opened, edited }: Edit) {
  const [own, before, after] = [hoursOf(piece), hoursOf(opened), hoursOf(edited)];
  const hasNewStart = before.time !== after.time || before.allDay !== after.allDay;
  const hasNewLength = before.minutes !== after.minutes;

  // Whole days and hours do not mix.
  if (own.allDay !== after.allDay) return hasNewStart ? after : own;

  return {
    allDay: own.allDay,
    time: hasNewStart ? after.time : own.time,
    minutes: hasNewLength ? after.minutes : own.minutes,
  };
}

function hoursOf({ allDay, localStart, localEnd }: StoredEvent) {
  return { allDay, time: localStart.slice(11), minutes: minutesBetween(localStart, localEnd) };
}

// A changed date holds two things. What staff said of the whole day, such as "closed for snow",
// belongs to the date. What they did to that one time goes with it to another weekday.
import type { Selectable } from 'kysely';
import type { OccurrenceChanges } from '../../../db/tables';
import { noAnswers } from './day-answers';

export type Change = Selectable<OccurrenceChanges>;

export function daysAnswerOf(change: Change): Change {
  return { ...change, cancelled: false, movedStart: null, movedEnd: null, details: null };
}

export function withoutDaysAnswer(change: Change): Change {
  return { ...change, ...noAnswers };
}

export function withDaysAnswer(own: Change, answered: Change): Change {
  const { movedStart, movedEnd, details } = own;

  return {
    ...answered,
    cancelled: own.cancelled || answered.cancelled,
    movedStart,
    movedEnd,
    details,
  };
}

/** A move that only brings an imported series to the parish's zone says nothing. */
export function saysAnything({ cancelled, movedStart, routine, details }: Change): boolean {
  return cancelled || details !== null || (movedStart !== null && !routine);
}

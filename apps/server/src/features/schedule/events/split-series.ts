import { nextStarts } from './recurrence';
import { ruleBefore, ruleFrom } from './split-rule';
import { type StoredEvent, usualEndOf } from './stored-event';

/** The series before one date of one of its pieces. */
export function piecesBefore(pieces: StoredEvent[], piece: StoredEvent, originalStart: string) {
  const earlier = pieces.filter(({ localStart }) => localStart < piece.localStart);
  const rrule = ruleBefore(piece, originalStart);

  return rrule ? [...earlier, { ...piece, rrule }] : earlier;
}

/** What is left of a piece from one of its dates on. */
export function pieceFrom(piece: StoredEvent, originalStart: string): StoredEvent {
  // A date that an imported calendar added may be on a day that the rule does not have.
  const [localStart = originalStart] = nextStarts(piece, originalStart, 1);

  return {
    ...piece,
    localStart,
    localEnd: usualEndOf(piece, localStart),
    rrule: ruleFrom(piece, localStart),
  };
}

import type { StandingNote } from '@parish/contract';
import type { ImportOutcome } from '@parish/contract/office';
import { withDetailsOf } from './place-times';
import { isIdentical, startsTogether, type Time } from './time';

export type Compared<Thing> = Thing & { outcome: ImportOutcome };

type Likeness = (stored: Time, given: Time) => boolean;

const couldBe: Likeness = (stored, given) =>
  startsTogether(stored, given) && (given.churchId === null || given.churchId === stored.churchId);

/** From the strictest match to the loosest, so that two Masses at one hour are paired correctly. */
const likenesses: Likeness[] = [
  isIdentical,
  (stored, given) => couldBe(stored, given) && stored.language === given.language,
  couldBe,
];

/**
 * Says what becomes of each time. One that `isReplaced` goes unless it is given again, and then
 * takes the new details. Any other stays, and keeps the details that are not given.
 */
export function compareTimes(
  stored: Time[],
  given: Time[],
  isReplaced: (stored: Time) => boolean,
): Compared<Time>[] {
  const unpaired = new Set(stored);
  const pairs = new Map<Time, Time>();

  for (const isLike of likenesses) {
    for (const time of given.filter((each) => !pairs.has(each))) {
      const before = [...unpaired].find((each) => isLike(each, time));
      if (!before) continue;

      pairs.set(time, before);
      unpaired.delete(before);
    }
  }

  const mentioned = given.map((time): Compared<Time> => {
    const before = pairs.get(time);
    if (!before) return { ...time, outcome: 'added' };

    const after = isReplaced(before)
      ? { ...time, eventId: before.eventId }
      : withDetailsOf(time, before);
    return { ...after, outcome: isIdentical(before, after) ? 'unchanged' : 'updated' };
  });

  return [...mentioned, ...[...unpaired].map((time) => unmentioned(time, isReplaced))];
}

export function compareNotes(
  stored: StandingNote[],
  given: StandingNote[],
  isReplaced: (stored: StandingNote) => boolean,
): Compared<StandingNote>[] {
  const compared = stored.map((note): Compared<StandingNote> =>
    hasNote(given, note) ? { ...note, outcome: 'unchanged' } : unmentioned(note, isReplaced),
  );

  for (const { category, text } of given) {
    if (!hasNote(compared, { category, text })) compared.push({ category, text, outcome: 'added' });
  }
  return compared;
}

function hasNote(notes: StandingNote[], { category, text }: StandingNote): boolean {
  return notes.some(
    (note) => note.category === category && note.text.toLowerCase() === text.toLowerCase(),
  );
}

function unmentioned<Thing>(thing: Thing, isReplaced: (thing: Thing) => boolean): Compared<Thing> {
  return { ...thing, outcome: isReplaced(thing) ? 'removed' : 'kept' };
}

export function remaining<Thing>(compared: Compared<Thing>[]): Thing[] {
  return compared.filter(({ outcome }) => outcome !== 'removed');
}

export function countOutcomes(outcomes: ImportOutcome[]) {
  const count = (wanted: ImportOutcome) => outcomes.filter((each) => each === wanted).length;

  return {
    added: count('added'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    removed: count('removed'),
  };
}

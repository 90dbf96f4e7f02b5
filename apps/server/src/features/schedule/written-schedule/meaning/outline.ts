import { rulesOut } from './doubts';
import type { Label } from './labels';

/**
 * The labels in force, from the widest to the narrowest: St. Odile, Confessions, Saturday. A new
 * label takes the place of the last one of its kind, and of all that stood under that one.
 */
export type Outline = Label[];

/** With no heading, times are Masses. */
export const firstOutline: Outline = [
  { kind: 'subject', categories: ['mass'], text: '', from: 0, to: 0 },
];

/** No real schedule nests deeper. The bound keeps the reading of any text linear. */
export const deepest = 12;

/** Adds the labels that were met since the last time. They stand under one another. */
export function withLabels(outline: Outline, labels: Label[]): Outline {
  // What follows a day, as in "Friday: Adoration", holds for that day and replaces nothing.
  const lastDays = labels.findLastIndex((label) => label.kind === 'days');
  const replacing = (lastDays < 0 ? labels : labels.slice(0, lastDays + 1)).filter(
    (label) => !label.endsWithLine,
  );

  const places = replacing.map((label) =>
    outline.findLastIndex((each) => each.kind === label.kind && !each.endsWithLine),
  );
  const kept = Math.min(outline.length, ...places.filter((place) => place >= 0));

  return [...outline.slice(0, kept), ...labels].slice(-deepest);
}

export function afterLine(outline: Outline): Outline {
  return outline.filter((label) => !label.endsWithLine);
}

export function inForce(outline: Outline) {
  const subject = outline.findLast((label) => label.kind === 'subject');
  const days = outline.findLast((label) => label.kind === 'days');
  const doubts = outline
    .filter((label) => label.kind === 'days' || label.kind === 'season')
    .map((label) => label.doubt)
    .filter((doubt) => doubt !== undefined);

  // A language ends at the next subject, unless it is a heading and that subject is Mass again.
  const isMass = !subject || subject.categories.includes('mass');
  const start = subject ? outline.indexOf(subject) : 0;
  const ofSubject = outline.filter((label, index) => index >= start || (isMass && label.isHeading));

  return {
    subject,
    days,
    doubt: doubts.find(rulesOut) ?? doubts[0],
    language: ofSubject.findLast((label) => label.kind === 'language'),
    place: outline.findLast((label) => label.kind === 'place'),
    isVigil: outline
      .slice(days ? outline.indexOf(days) : 0)
      .some((label) => label.kind === 'vigil'),
  };
}

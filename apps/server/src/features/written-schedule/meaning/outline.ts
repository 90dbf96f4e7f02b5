import type { Label } from './labels';

/**
 * The labels in force, from the widest to the narrowest: St. Odile, Confessions, Saturday. A new
 * label takes the place of the last one of its kind, and of all that stood under that one.
 */
export type Outline = Label[];

/** With no heading, times are Masses. */
export const firstOutline: Outline = [{ kind: 'subject', categories: ['mass'], text: '' }];

const deepest = 12;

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
  const days = outline.findLast((label) => label.kind === 'days');
  const doubts = outline.flatMap((label) => ('doubt' in label && label.doubt ? [label.doubt] : []));

  return {
    subject: outline.findLast((label) => label.kind === 'subject'),
    days,
    doubt: doubts.find((doubt) => doubt === 'date' || doubt === 'notHeld') ?? doubts[0],
    language: outline.findLast((label) => label.kind === 'language'),
    place: outline.findLast((label) => label.kind === 'place'),
    isVigil: outline
      .slice(days ? outline.indexOf(days) : 0)
      .some((label) => label.kind === 'vigil'),
  };
}

import type { Choice, Passage } from './table-types';

export function passagesOf(choice: Choice): [Passage, ...Passage[]] {
  return Array.isArray(choice) ? choice : [choice];
}

/** The Lectionary's "or": `usual` still leads, and `other` may be read in its place. */
export function either(usual: Choice, other: Choice): Choice {
  return [...passagesOf(usual), ...passagesOf(other)];
}

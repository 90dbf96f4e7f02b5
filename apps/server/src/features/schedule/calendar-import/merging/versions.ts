import { isDeepStrictEqual } from 'node:util';

export interface Versions<Value> {
  /** As it was last imported. */
  base: Value;
  /** As it stands on the parish's calendar. Where this differs from `base`, staff changed it. */
  ours: Value;
  /** As the outside calendar has it now. */
  theirs: Value;
}

/** Keeps what staff changed, and takes all else from the outside calendar. */
export function choose<Value>({ base, ours, theirs }: Versions<Value>): Value {
  return isDeepStrictEqual(ours, base) ? theirs : ours;
}

/** Whether staff and the outside calendar both changed it, each in their own way. */
export function disagree<Value>({ base, ours, theirs }: Versions<Value>): boolean {
  return (
    !isDeepStrictEqual(ours, base) &&
    !isDeepStrictEqual(theirs, base) &&
    !isDeepStrictEqual(ours, theirs)
  );
}

export function each<From, To>({ base, ours, theirs }: Versions<From>, map: (version: From) => To) {
  return { base: map(base), ours: map(ours), theirs: map(theirs) };
}

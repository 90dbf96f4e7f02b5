import type { Cuts } from './cut';

/** The part verses of readings. */
export const readingParts: Cuts = {};

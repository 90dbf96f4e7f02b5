import type { Cuts } from './cut';

/** The part verses of responsorial psalms and canticles. */
export const psalmParts: Cuts = {};

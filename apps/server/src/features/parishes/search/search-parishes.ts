import type { FoundParish, ParishSearchQuery } from '@parish/contract';
import type { Context } from '../../../context';
import { prepare, type Given } from '../../../db/prepared';
import { nearnessTo } from '../position';
import { findByWords } from './by-words';
import { findByZip } from './by-zip';
import { selectFound } from './select-found';

const findNearest = prepare((db, given: Given<{ lat: number; lng: number }>) => {
  const position = { lat: given('lat'), lng: given('lng') };

  return selectFound(db, position).orderBy(nearnessTo(position));
});

export function searchParishes(
  { db }: Context,
  { q = '', lat, lng }: ParishSearchQuery,
): Promise<FoundParish[]> {
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const text = withoutZipSuffix(q);

  if (position && text === '') return findNearest(db, position);
  if (/^\d{5}$/.test(text)) return findByZip(db, text, position);
  return findByWords(db, text, position);
}

/** Cuts a ZIP+4, whole or half typed, to its first five digits. */
function withoutZipSuffix(text: string): string {
  return text.replace(/\b(\d{5})[- ]?\d{0,4}$/, '$1');
}

import type { FoundParish, ParishSearchQuery } from '@parish/contract';
import type { Context } from '../../../context';
import { nearnessTo } from '../position';
import { findByWords } from './by-words';
import { findByZip } from './by-zip';
import { selectFound } from './select-found';

export function searchParishes(
  { db }: Context,
  { q = '', lat, lng }: ParishSearchQuery,
): Promise<FoundParish[]> {
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const text = withoutZipSuffix(q);

  if (position && text === '') {
    return selectFound(db, position).orderBy(nearnessTo(position)).execute();
  }
  if (/^\d{5}$/.test(text)) return findByZip(db, text, position);
  return findByWords(db, text, position);
}

/** Cuts a ZIP+4, whole or half typed, to its first five digits. */
function withoutZipSuffix(text: string): string {
  return text.replace(/\b(\d{5})[- ]?\d{0,4}$/, '$1');
}

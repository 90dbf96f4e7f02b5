import { limits, type FoundParish, type ParishSearchQuery } from '@parish/contract';
import { LRUCache } from 'lru-cache';
import { forHalfAMinute } from '../../../cache-life';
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

export function createParishSearch({ db, clock }: Context) {
  // "St. M" matches thousands of parishes, and ranking them is slow. Words that leave room on the
  // page are never kept, so whoever looks for one parish gets the directory as it is now.
  const fullPages = new LRUCache<string, FoundParish[]>({ max: 500, ...forHalfAMinute(clock) });

  async function findAndKeep(text: string) {
    const found = await findByWords(db, text, undefined);
    if (found.length === limits.searchResults) fullPages.set(text, found);

    return found;
  }

  return async ({ q = '', lat, lng }: ParishSearchQuery): Promise<FoundParish[]> => {
    const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const text = withoutZipSuffix(q);

    if (/^\d{5}$/.test(text)) return findByZip(db, text, position);
    if (!position) return fullPages.get(text) ?? findAndKeep(text);

    return text === '' ? findNearest(db, position) : findByWords(db, text, position);
  };
}

/** Cuts a ZIP+4, whole or half typed, to its first five digits. */
function withoutZipSuffix(text: string): string {
  return text.replace(/\b(\d{5})[- ]?\d{0,4}$/, '$1');
}

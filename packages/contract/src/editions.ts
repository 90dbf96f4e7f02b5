import { addDays, daysBetween, sundayOnOrAfter } from '@parish/liturgy/dates';
import { hasContent } from './blocks';
import type { Bulletin } from './bulletins';

/** The part of a bulletin that staff write. */
export type Edition = Pick<Bulletin, 'title' | 'editionDate' | 'coverArtId' | 'blocks'>;

export type BulletinPart = 'title' | 'editionDate' | 'cover' | 'blocks';

/** What an edition still needs before it can be published, in the editor's order. */
export function missingParts({ title, editionDate, coverArtId, blocks }: Edition): BulletinPart[] {
  const missing: BulletinPart[] = [];

  if (!title.trim()) missing.push('title');
  if (!editionDate) missing.push('editionDate');
  if (!coverArtId) missing.push('cover');
  if (!blocks.some(hasContent)) missing.push('blocks');

  return missing;
}

/**
 * The same blocks on the same weekday, in the first later week that has not passed. The title and
 * cover are left to choose, so that last Sunday's cannot go out again by oversight.
 */
export function nextEditionFrom(last: Edition, today: string): Edition {
  const editionDate = last.editionDate
    ? nextWeekly(last.editionDate, today)
    : sundayOnOrAfter(today);

  return { title: '', editionDate, coverArtId: null, blocks: last.blocks };
}

function nextWeekly(date: string, today: string) {
  const weeks = Math.max(1, Math.ceil(daysBetween(date, today) / 7));

  return addDays(date, weeks * 7);
}

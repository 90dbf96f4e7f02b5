import { hasContent, type Block } from './blocks';
import type { WrittenPage } from './bulletin-pages';
import type { Bulletin } from './bulletins';

/** The part of a bulletin that staff write. */
export type Edition = Pick<Bulletin, 'title' | 'editionDate' | 'coverArtId' | 'blocks'> & {
  pages?: WrittenPage[];
};

export type BulletinPart = 'title' | 'editionDate' | 'cover' | 'blocks' | 'week';

/** What an edition still needs before it can be published, in the editor's order. */
export function missingParts({ title, editionDate, coverArtId, blocks }: Edition): BulletinPart[] {
  const missing: BulletinPart[] = [];

  if (!title.trim()) missing.push('title');
  if (!editionDate) missing.push('editionDate');
  if (!coverArtId) missing.push('cover');
  if (!blocks.some(hasContent)) missing.push('blocks');
  if (blocks.some((block) => listsAnotherWeek(block, editionDate))) missing.push('week');

  return missing;
}

/** Whether a schedule was filled from the calendar for a date that the edition no longer has. */
export function listsAnotherWeek({ week }: Block, editionDate: string | null): boolean {
  return week !== undefined && editionDate !== null && week.firstDay !== editionDate;
}

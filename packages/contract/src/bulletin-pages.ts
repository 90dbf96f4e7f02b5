import { z } from 'zod';
import { Block, NewBlocks, PageNumber } from './blocks';
import { Picture } from './images';
import { limits } from './limits';

export const pageChoices = ['text', 'picture', 'leftOut'] as const;
export type PageChoice = (typeof pageChoices)[number];

const PageReason = z.enum(['blank', 'noText', 'garbled', 'onePicture', 'advertisements', 'grid']);
export type PageReason = z.infer<typeof PageReason>;

/** A page of the PDF that an edition came from. Its blocks carry its number as their `page`. */
export const BulletinPage = z.object({
  number: z.number().int(),
  /** The whole page, as it was printed. */
  imageUrl: z.string(),
  picture: Picture,
  /** Shown as its picture, a page is one image block with the page's `imageUrl`. */
  shownAs: z.enum(pageChoices),
  /** Why the import did not show it as text. */
  reason: PageReason.optional(),
  /** Those of its blocks that `shownAs` does not show. Empty for readers. */
  setAside: z.array(Block),
});
export type BulletinPage = z.infer<typeof BulletinPage>;

/** Removing all of a page's blocks leaves that page out. */
export function pageChoiceOf({ number, shownAs }: BulletinPage, blocks: Block[]): PageChoice {
  return blocks.some(({ page }) => page === number) ? shownAs : 'leftOut';
}

/** Nothing that staff left out, replaced or set aside reaches readers. */
export function pagesForReaders({ pages, blocks }: { pages: BulletinPage[]; blocks: Block[] }) {
  const isShown = (page: BulletinPage) =>
    page.shownAs === 'picture'
      ? blocks.some(({ imageUrl }) => imageUrl === page.imageUrl)
      : pageChoiceOf(page, blocks) === 'text';

  return pages.filter(isShown).map((page): BulletinPage => ({ ...page, setAside: [] }));
}

/** A page as staff send it. The server adds the `picture`. */
export type WrittenPage = Omit<BulletinPage, 'picture'>;

const NewPage = z.object({
  number: PageNumber,
  imageUrl: z.string().max(limits.descriptionLength),
  shownAs: BulletinPage.shape.shownAs,
  reason: BulletinPage.shape.reason,
  setAside: NewBlocks,
});

export const NewPages = z
  .array(NewPage)
  .max(limits.bulletinPages)
  .refine(
    (pages) => new Set(pages.map(({ number }) => number)).size === pages.length,
    'must each have another number',
  );

import { limits, type Block, type BulletinPage, type PageChoice } from '@parish/contract';
import { shorten } from '@parish/presentation';
import { isSameBlock, type DraftBlock, type EditionDraft } from './edition-draft';

type PagedDraft = Pick<EditionDraft, 'blocks' | 'pages'>;

/**
 * What the page no longer shows is set aside as it stands, so switching back loses no edit.
 * A block that staff added belongs to no page, and stays.
 */
export function showPageAs(
  { blocks, pages }: PagedDraft,
  number: number,
  shownAs: PageChoice,
  newKey: () => string,
): PagedDraft {
  const page = pages.find((each) => each.number === number);
  if (!page) return { blocks, pages };

  const { shown, setAside } = divide(page, blocks, shownAs);
  const place = placeOf(number, blocks);
  const isOfOtherPage = (block: Block) => block.page !== number;

  return {
    blocks: [
      ...blocks.slice(0, place).filter(isOfOtherPage),
      ...shown.map((block): DraftBlock => ({ ...block, key: newKey() })),
      ...blocks.slice(place).filter(isOfOtherPage),
    ],
    pages: pages.map((each) => (each === page ? { ...page, shownAs, setAside } : each)),
  };
}

export function canShowAsText(page: BulletinPage, blocks: Block[]): boolean {
  return blocksOf(page, blocks).some(({ imageUrl }) => imageUrl !== page.imageUrl);
}

function blocksOf({ number, setAside }: BulletinPage, blocks: Block[]): Block[] {
  return [...blocks.filter(({ page }) => page === number), ...setAside];
}

function divide(page: BulletinPage, blocks: Block[], shownAs: PageChoice) {
  const own = blocksOf(page, blocks);
  const text = own.filter(({ imageUrl }) => imageUrl !== page.imageUrl);
  const newPicture = pictureBlock(page, text);
  const picture = own.find(({ imageUrl }) => imageUrl === page.imageUrl) ?? newPicture;

  // One that can be made again is not kept, so that a look at it leaves nothing to save.
  const keptPicture = isSameBlock(picture, newPicture) ? [] : [picture];

  switch (shownAs) {
    case 'text':
      return { shown: text, setAside: keptPicture };
    case 'picture':
      return { shown: [picture], setAside: text };
    case 'leftOut':
      return { shown: [], setAside: [...text, ...keptPicture] };
  }
}

/** A screen reader is given the page's first words. */
function pictureBlock({ number, imageUrl, picture }: BulletinPage, text: Block[]): Block {
  const words = text.flatMap(wordsOf).join(' ').replace(/\s+/g, ' ').trim();
  const description = shorten(words, limits.descriptionLength);

  return { type: 'image', page: number, imageUrl, picture, description };
}

function wordsOf({ title = '', rows = [], text = '' }: Block): string[] {
  return [title, ...rows.flatMap(({ label, value }) => [label, value]), text];
}

/** Where the page is now, or else after the nearest page before it. */
function placeOf(number: number, blocks: Block[]): number {
  // Its first or last block may have been moved far from the rest.
  const own = blocks.filter(({ page }) => page === number);
  const middle = own[Math.floor(own.length / 2)];
  if (middle) return blocks.indexOf(middle);

  const numbers = blocks.map(({ page }) => page);
  const earlier = numbers.filter((page) => page !== undefined).filter((page) => page < number);

  return numbers.lastIndexOf(Math.max(0, ...earlier)) + 1;
}

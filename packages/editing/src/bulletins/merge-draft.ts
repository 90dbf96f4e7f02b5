import type { Bulletin, BulletinPage } from '@parish/contract';
import { addBlock } from './block-edits';
import {
  draftOf,
  findOwnVersion,
  isSameBlock,
  isSameEdition,
  isSamePage,
  type DraftBlock,
  type EditionDraft,
} from './edition-draft';

/** Keeps what this editor changed, and takes everything else from the other editor's version. */
export function mergeDraft(mine: EditionDraft, saved: Bulletin): EditionDraft {
  const own = findOwnVersion(mine, saved);
  if (own) return { ...mine, base: { ...own, version: saved.version } };

  const { base, tries } = mine;
  const theirs = draftOf(saved).base;
  const known = [mine, base, ...tries].flatMap(({ blocks }) => blocks);
  const theirBlocks = withKnownKeys(theirs.blocks, known);

  const blocks = mergeBlocks(base.blocks, mine.blocks, theirBlocks);
  const pages = mergePages(base.pages, mine.pages, theirs.pages);

  const merged = {
    title: mine.title === base.title ? theirs.title : mine.title,
    editionDate: mine.editionDate === base.editionDate ? theirs.editionDate : mine.editionDate,
    coverArtId: mine.coverArtId === base.coverArtId ? theirs.coverArtId : mine.coverArtId,
    ...followPageChoices(blocks, pages),
  };

  return {
    ...mine,
    ...merged,
    base: { ...theirs, blocks: theirBlocks },
    tries: [],
    isMerged: !isSameEdition(merged, theirs),
  };
}

function mergePages(base: BulletinPage[], mine: BulletinPage[], theirs: BulletinPage[]) {
  const changed = mine.filter((page) => !base.some((old) => isSamePage(old, page)));

  return theirs.map((page) => changed.find(({ number }) => number === page.number) ?? page);
}

/** One editor's change to a block must not bring back a page that the other left out. */
function followPageChoices(blocks: DraftBlock[], pages: BulletinPage[]) {
  function isHiddenBy(page: BulletinPage, block: DraftBlock) {
    if (block.page !== page.number) return false;
    if (page.shownAs === 'text') return block.imageUrl === page.imageUrl;

    return page.shownAs === 'leftOut' || block.type !== 'image';
  }

  function withHiddenBlocks(page: BulletinPage): BulletinPage {
    const hidden = blocks.filter(
      (each) => isHiddenBy(page, each) && each.imageUrl !== page.imageUrl,
    );

    return { ...page, setAside: [...page.setAside, ...hidden] };
  }

  return {
    blocks: blocks.filter((block) => !pages.some((page) => isHiddenBy(page, block))),
    pages: pages.map(withHiddenBlocks),
  };
}

/** Saved blocks have no ids, so they are known by their content. One that was rewritten is new. */
function withKnownKeys(blocks: DraftBlock[], known: DraftBlock[]) {
  const taken = new Set<string>();

  return blocks.map((block) => {
    const { key } = known.find((each) => !taken.has(each.key) && isSameBlock(each, block)) ?? block;
    taken.add(key);

    return { ...block, key };
  });
}

function mergeBlocks(base: DraftBlock[], mine: DraftBlock[], theirs: DraftBlock[]) {
  const isUntouched = (block: DraftBlock) =>
    base.some((old) => old.key === block.key && isSameBlock(old, block));
  const isKeptByBoth = (block: DraftBlock) => holds(mine, block) && holds(theirs, block);

  const all = isReordered(mine, base) ? interleave(mine, theirs) : interleave(theirs, mine);

  return all
    .map((block) => mine.find(({ key }) => key === block.key) ?? block)
    .filter((block) => isKeptByBoth(block) || !isUntouched(block));
}

/** Adds the blocks that only `others` holds, each after the block that it follows there. */
function interleave(leading: DraftBlock[], others: DraftBlock[]) {
  let all = leading;
  let place = 0;

  for (const block of others) {
    if (!holds(all, block)) all = addBlock(all, block, place);
    place = all.findIndex(({ key }) => key === block.key) + 1;
  }

  return all;
}

function isReordered(blocks: DraftBlock[], base: DraftBlock[]) {
  const before = base.filter((block) => holds(blocks, block));
  const after = blocks.filter((block) => holds(base, block));

  return after.some(({ key }, index) => key !== before[index]?.key);
}

function holds(blocks: DraftBlock[], block: DraftBlock) {
  return blocks.some(({ key }) => key === block.key);
}

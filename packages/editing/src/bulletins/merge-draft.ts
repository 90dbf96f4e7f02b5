import type { Bulletin } from '@parish/contract';
import { addBlock } from './block-edits';
import {
  draftOf,
  isSameBlock,
  isSameEdition,
  type DraftBlock,
  type EditionDraft,
} from './edition-draft';

/** Keeps what this editor changed, and takes everything else from the other editor's version. */
export function mergeDraft(mine: EditionDraft, saved: Bulletin): EditionDraft {
  const { base } = mine;
  const theirs = draftOf(saved).base;
  const theirBlocks = withKnownKeys(theirs.blocks, [...mine.blocks, ...base.blocks]);

  const merged = {
    title: mine.title === base.title ? theirs.title : mine.title,
    editionDate: mine.editionDate === base.editionDate ? theirs.editionDate : mine.editionDate,
    coverArtId: mine.coverArtId === base.coverArtId ? theirs.coverArtId : mine.coverArtId,
    blocks: mergeBlocks(base.blocks, mine.blocks, theirBlocks),
  };

  return {
    ...merged,
    base: { ...theirs, blocks: theirBlocks },
    isMerged: !isSameEdition(merged, theirs),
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

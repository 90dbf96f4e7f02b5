import type { Block, Bulletin } from '@parish/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { DraftStorage } from '../draft-storage';
import { addBlock, moveBlock, removeBlock, replaceBlock } from './block-edits';
import { draftOf, hasChanges, type DraftBlock, type EditionDraft } from './edition-draft';
import { mergeDraft } from './merge-draft';
import {
  canJoinBlocks,
  changeBlockType,
  joinBlocks,
  splitBlock,
  type WordBlockType,
} from './tidying';

export type EditionStore = StoreApi<EditionDraft>;

/** The server's copy of an edition, with this editor's work on it. */
export interface OpenEdition {
  bulletin: Bulletin;
  store: EditionStore;
}

/** Keeps unsaved work in `storage`, and merges in each newer version that the server sends. */
export function useEditionStore(
  bulletin: Bulletin,
  storage: DraftStorage<EditionDraft>,
): EditionStore {
  const [store] = useState(() => {
    const draft = storage.read() ?? draftOf(bulletin);

    return createStore<EditionDraft>(() => ({ ...draft, parishId: bulletin.parishId }));
  });

  const keep = useEffectEvent((draft: EditionDraft, before: EditionDraft) => {
    if (hasChanges(draft)) storage.write(draft);
    else if (hasChanges(before)) storage.remove();
  });

  useEffect(() => store.subscribe((draft, before) => keep(draft, before)), [store]);

  useEffect(() => {
    const draft = store.getState();
    if (bulletin.version > draft.base.version) store.setState(mergeDraft(draft, bulletin));
  }, [bulletin, store]);

  return store;
}

/** Each edit reads the list afresh, since a photo or an answer can come after it has changed. */
export function blockEditsOf(store: EditionStore) {
  function edit(change: (blocks: DraftBlock[]) => DraftBlock[]) {
    store.setState(({ blocks }) => ({ blocks: change(blocks) }));
  }

  function replace(key: string, replacements: (block: DraftBlock) => DraftBlock[]) {
    edit((blocks) => blocks.flatMap((block) => (block.key === key ? replacements(block) : block)));
  }

  /** Returns the upper block as it was. The joined block has its key. */
  function joinToAbove(key: string) {
    const { blocks } = store.getState();
    const index = blocks.findIndex((block) => block.key === key);
    const [above, below] = [blocks[index - 1], blocks[index]];
    if (!above || !below || !canJoinBlocks(above, below)) return undefined;

    const joined = { ...joinBlocks(above, below), key: above.key };
    edit(() => removeBlock(replaceBlock(blocks, index - 1, joined), index));

    return above;
  }

  /** The lower half gets `newKey`. */
  function split(key: string, cursor: number, newKey: string) {
    replace(key, (block) => {
      const [upper, lower] = splitBlock(block, cursor) ?? [];

      return upper && lower
        ? [
            { ...upper, key },
            { ...lower, key: newKey },
          ]
        : [block];
    });
  }

  return {
    joinToAbove,
    split,
    add: (block: DraftBlock, index: number) => edit((blocks) => addBlock(blocks, block, index)),
    move: (from: number, to: number) => edit((blocks) => moveBlock(blocks, from, to)),
    remove: (key: string) => replace(key, () => []),
    change: (key: string, changes: Partial<Block>) =>
      replace(key, (block) => [{ ...block, ...changes }]),
    changeType: (key: string, type: WordBlockType) =>
      replace(key, (block) => [{ ...changeBlockType(block, type), key }]),
  };
}

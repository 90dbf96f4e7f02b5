import type { Block, Bulletin } from '@parish/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { DraftStorage } from '../draft-storage';
import { addBlock, moveBlock } from './block-edits';
import { draftOf, hasChanges, type DraftBlock, type EditionDraft } from './edition-draft';
import { mergeDraft } from './merge-draft';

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
  const [store] = useState(() => createStore(() => storage.read() ?? draftOf(bulletin)));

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

  return {
    add: (block: DraftBlock, index: number) => edit((blocks) => addBlock(blocks, block, index)),
    move: (from: number, to: number) => edit((blocks) => moveBlock(blocks, from, to)),
    remove: (key: string) => edit((blocks) => blocks.filter((block) => block.key !== key)),
    change: (key: string, changes: Partial<Block>) =>
      edit((blocks) => blocks.map((each) => (each.key === key ? { ...each, ...changes } : each))),
  };
}

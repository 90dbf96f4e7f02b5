import type { Bulletin } from '@parish/contract';
import { draftOf, EditionDraft, hasChanges, mergeDraft } from '@parish/editing';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useUser } from '../../data/use-user';

export type DraftStore = StoreApi<EditionDraft>;

// A tab's own copy comes first, so that two tabs keep their own work. The other outlives the tab.
const storages = [sessionStorage, localStorage];

/** Keeps unsaved work in the browser, and folds in each newer version that the server sends. */
export function useDraft(bulletin: Bulletin): DraftStore {
  const key = keyFor(useUser().id, bulletin.id);
  const [store] = useState(() => createStore(() => readKept(key) ?? draftOf(bulletin)));

  useEffect(() => store.subscribe((draft, before) => keep(key, draft, before)), [store, key]);

  useEffect(() => {
    const draft = store.getState();
    if (bulletin.version > draft.base.version) store.setState(mergeDraft(draft, bulletin));
  }, [bulletin, store]);

  return store;
}

export function hasKeptWork(userId: string, bulletinId: string): boolean {
  return readKept(keyFor(userId, bulletinId)) !== undefined;
}

function keyFor(userId: string, bulletinId: string): string {
  return `parish-office.edition.${userId}.${bulletinId}.v1`;
}

function keep(key: string, draft: EditionDraft, before: EditionDraft): void {
  for (const storage of storages) {
    if (hasChanges(draft)) storage.setItem(key, JSON.stringify(draft));
    else if (hasChanges(before)) storage.removeItem(key);
  }
}

function readKept(key: string): EditionDraft | undefined {
  const kept = storages.map((storage) => storage.getItem(key)).find(Boolean);

  return kept ? EditionDraft.safeParse(JSON.parse(kept)).data : undefined;
}

import type { Bulletin } from '@parish/contract';
import { EditionDraft, useEditionStore, type EditionStore } from '@parish/editing';
import { useUser } from '../../data/use-user';

// A tab's own copy comes first, so that two tabs keep their own work. The other outlives the tab.
const storages = [sessionStorage, localStorage];

/** Keeps unsaved work in the browser. */
export function useDraft(bulletin: Bulletin): EditionStore {
  const key = keyFor(useUser().id, bulletin.id);

  return useEditionStore(bulletin, {
    read: () => readKept(key),
    write: (draft) => storages.forEach((storage) => storage.setItem(key, JSON.stringify(draft))),
    remove: () => storages.forEach((storage) => storage.removeItem(key)),
  });
}

export function hasKeptWork(userId: string, bulletinId: string): boolean {
  return readKept(keyFor(userId, bulletinId)) !== undefined;
}

function keyFor(userId: string, bulletinId: string): string {
  return `parish-office.edition.${userId}.${bulletinId}.v1`;
}

function readKept(key: string): EditionDraft | undefined {
  const kept = storages.map((storage) => storage.getItem(key)).find(Boolean);

  return kept ? EditionDraft.safeParse(JSON.parse(kept)).data : undefined;
}

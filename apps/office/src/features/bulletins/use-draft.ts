import type { Bulletin } from '@parish/contract';
import { EditionDraft, useEditionStore, type EditionStore } from '@parish/editing';
import { browserDraft } from '../../data/browser-drafts';
import { useUser } from '../../data/use-user';

/** Keeps unsaved work in the browser. */
export function useDraft(bulletin: Bulletin): EditionStore {
  return useEditionStore(bulletin, storageFor(useUser().id, bulletin.id));
}

export function hasKeptWork(userId: string, bulletinId: string): boolean {
  return storageFor(userId, bulletinId).read() !== undefined;
}

function storageFor(userId: string, bulletinId: string) {
  return browserDraft(`parish-office.edition.${userId}.${bulletinId}.v1`, EditionDraft);
}

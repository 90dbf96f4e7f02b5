import { EditionDraft, type DraftStorage } from '@parish/editing';
import { browserDraft } from '../../data/browser-drafts';

const prefixOf = (userId: string) => `parish-office.edition.${userId}.`;
const ending = '.v1';

/** Keeps unsaved work in the browser. */
export function editionStorage(userId: string, bulletinId: string): DraftStorage<EditionDraft> {
  return browserDraft(prefixOf(userId) + bulletinId + ending, EditionDraft);
}

/** The editions on which this browser holds unsaved work. */
export function keptEditions(userId: string) {
  const prefix = prefixOf(userId);
  const keys = new Set([...Object.keys(sessionStorage), ...Object.keys(localStorage)]);

  return [...keys]
    .filter((key) => key.startsWith(prefix))
    .flatMap((key) => {
      const id = key.slice(prefix.length, -ending.length);
      const draft = editionStorage(userId, id).read();

      return draft ? { ...draft, id } : [];
    });
}

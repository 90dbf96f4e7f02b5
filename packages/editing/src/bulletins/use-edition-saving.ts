import type { Client } from '@parish/client';
import { missingParts, NewBulletin, type Bulletin, type BulletinPart } from '@parish/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { isClash } from '../is-clash';
import { baseAfterSaving } from './edition-draft';
import type { OpenEdition } from './edition-store';
import { saveEdition } from './save-edition';

export type SaveIntent = 'save' | 'publish';

/** A part that is missing, or a field that breaks its rule. */
export type EditionProblem = BulletinPart | 'invalid';

/** An edition cannot be saved while a mutation with this key runs. */
export const photoUploadKey = ['photo-upload'];

interface Options {
  api: Client;
  newId: () => string;
  confirmPublishing: () => Promise<boolean>;
  /** Puts the server's copy in the app's cache. */
  showAsSaved: (saved: Bulletin) => void;
  /** Fetches the edition again. The store merges a colleague's version as it arrives. */
  reload: () => Promise<unknown>;
  /** Called if the editor is still open. `saved` has another id if a colleague deleted the draft. */
  onDone: (saved: Bulletin, intent: SaveIntent) => void;
}

export function useEditionSaving(
  { bulletin, store }: OpenEdition,
  { api, newId, confirmPublishing, showAsSaved, reload, onDone }: Options,
) {
  const draft = useStore(store);
  const isSendingPhoto = useIsMutating({ mutationKey: photoUploadKey }) > 0;
  const [spareId] = useState(newId);
  const [tried, setTried] = useState<SaveIntent>();

  const saving = useMutation({
    async mutationFn(intent: SaveIntent) {
      store.setState({ isMerged: false });

      const sent = store.getState();
      const saved = await saveEdition(api, bulletin, sent, spareId);
      store.setState({ base: baseAfterSaving(sent, saved) });
      if (intent === 'save' || saved.id !== bulletin.id) return saved;

      // The save stands even if publishing fails.
      showAsSaved(saved);
      return api.publishBulletin(saved.id, { version: saved.version });
    },
    onSuccess: (saved) => showAsSaved(saved),
    async onError(error) {
      if (isClash(error)) await reload();
    },
  });

  function problemsFor(intent: SaveIntent): EditionProblem[] {
    const mustBeWhole = intent === 'publish' || bulletin.status !== 'draft';
    const missing = mustBeWhole ? missingParts(draft) : [];

    return NewBulletin.safeParse(draft).success ? missing : [...missing, 'invalid'];
  }

  async function attempt(intent: SaveIntent) {
    setTried(intent);
    if (saving.isPending || problemsFor(intent).length > 0) return;

    if (intent === 'save' || (await confirmPublishing())) {
      saving.mutate(intent, { onSuccess: onDone });
    }
  }

  return {
    attempt,
    problems: tried ? problemsFor(tried) : [],
    pendingIntent: saving.isPending ? saving.variables : undefined,
    isSendingPhoto,
    // An editor has its own notice for a clash that was merged.
    error: draft.isMerged && isClash(saving.error) ? null : saving.error,
  };
}

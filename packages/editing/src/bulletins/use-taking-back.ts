import type { Client } from '@parish/client';
import type { Bulletin } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { draftOf, hasChanges } from './edition-draft';
import type { OpenEdition } from './edition-store';
import { findEdition, recoverLostReply } from './find-edition';
import { stageOf } from './publishing';

interface Options {
  api: Client;
  /** `wasPublic` is also true if a scheduled edition's time came first. */
  onWithdrawn: (draft: Bulletin, wasPublic: boolean) => void;
  onDeleted: () => void;
  /** Fetches the edition again. */
  reload: () => Promise<unknown>;
  /** Called once the draft is deleted, if the editor is still open. */
  close: () => void;
}

/** Discarding one's changes, withdrawing a published or scheduled edition, and deleting a draft. */
export function useTakingBack(
  { bulletin, store }: OpenEdition,
  { api, onWithdrawn, onDeleted, reload, close }: Options,
) {
  const isChanged = useStore(store, hasChanges);
  const discardChanges = () => store.setState(draftOf(bulletin));

  // A request that failed may still have been carried out.
  const onError = () => void reload();

  const withdrawing = useMutation({
    mutationFn: () =>
      api
        .withdrawBulletin(bulletin.id)
        .catch((error: unknown) =>
          recoverLostReply(api, bulletin, error, (latest) => stageOf(latest) === 'draft'),
        ),
    onError,
    onSuccess(draft) {
      const wasJustAnnounced = draft.announced && !bulletin.announced;

      onWithdrawn(draft, bulletin.status === 'published' || wasJustAnnounced);
    },
  });

  const deleting = useMutation({
    async mutationFn() {
      try {
        await api.deleteDraftBulletin(bulletin.id);
      } catch (error) {
        if (await findEdition(api, bulletin)) throw error;
      }
    },
    onError,
    onSuccess() {
      discardChanges();
      onDeleted();
    },
  });

  return {
    isChanged,
    discardChanges,
    withdraw: () => withdrawing.mutate(),
    deleteDraft: () => deleting.mutate(undefined, { onSuccess: close }),
    isPending: withdrawing.isPending || deleting.isPending,
    error: withdrawing.error ?? deleting.error,
  };
}

import type { Client } from '@parish/client';
import type { Bulletin } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { baseAfterWithdrawing, draftOf, hasChanges } from './edition-draft';
import type { OpenEdition } from './edition-store';

interface Options {
  api: Client;
  onWithdrawn: (draft: Bulletin) => void;
  onDeleted: () => void;
  /** Called once the draft is deleted, if the editor is still open. */
  close: () => void;
}

/** Discarding one's changes, withdrawing a published edition and deleting a draft. */
export function useTakingBack(
  { bulletin, store }: OpenEdition,
  { api, onWithdrawn, onDeleted, close }: Options,
) {
  const isChanged = useStore(store, hasChanges);
  const discardChanges = () => store.setState(draftOf(bulletin));

  const withdrawing = useMutation({
    mutationFn: () => api.withdrawBulletin(bulletin.id),
    onSuccess(draft) {
      store.setState(({ base }) => ({ base: baseAfterWithdrawing(base, draft) }));
      onWithdrawn(draft);
    },
  });

  const deleting = useMutation({
    mutationFn: () => api.deleteDraftBulletin(bulletin.id),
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

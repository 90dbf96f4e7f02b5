import { Button } from '@mantine/core';
import type { Bulletin } from '@parish/contract';
import { baseAfterWithdrawing, draftOf, hasChanges } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useNavigate } from 'react-router';
import { useStore } from 'zustand';
import { useServices } from '../../data/services';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { toast } from '../../ui/toast';
import { refreshEditions, showAsSaved } from './queries';
import type { DraftStore } from './use-draft';

export function TakeBackButtons({ bulletin, store }: { bulletin: Bulletin; store: DraftStore }) {
  const { api, queryClient } = useServices();
  const navigate = useNavigate();
  const isChanged = useStore(store, hasChanges);
  const discardChanges = () => store.setState(draftOf(bulletin));

  const withdrawing = useMutation({
    mutationFn: () => api.withdrawBulletin(bulletin.id),
    onSuccess(draft) {
      store.setState(({ base }) => ({ base: baseAfterWithdrawing(base, draft) }));
      showAsSaved(queryClient, draft);
      toast('Bulletin withdrawn');
    },
  });

  const deleting = useMutation({
    mutationFn: () => api.deleteDraftBulletin(bulletin.id),
    onSuccess() {
      discardChanges();
      refreshEditions(queryClient);
      toast('Draft deleted');
      void navigate('..', { relative: 'path', replace: true });
    },
  });

  return (
    <>
      <ErrorText error={withdrawing.error ?? deleting.error} />
      {isChanged && (
        <AskingButton
          label="Discard my changes"
          title="Discard your changes?"
          message="The edition goes back to how it was last saved."
          onAgreed={discardChanges}
        />
      )}
      {bulletin.status === 'draft' ? (
        <AskingButton
          label="Delete draft"
          title="Delete this draft?"
          message="It is deleted for all staff, and cannot be brought back."
          onAgreed={deleting.mutate}
        />
      ) : (
        <AskingButton
          label="Withdraw"
          title="Withdraw this edition?"
          message="It becomes a draft again, which only staff can see."
          onAgreed={withdrawing.mutate}
        />
      )}
    </>
  );
}

interface AskingButtonProps {
  label: string;
  title: string;
  message: string;
  onAgreed: () => void;
}

function AskingButton({ label, title, message, onAgreed }: AskingButtonProps) {
  async function ask() {
    if (await confirm({ title, message, confirmLabel: label })) onAgreed();
  }

  return (
    <Button variant="default" onClick={() => void ask()}>
      {label}
    </Button>
  );
}

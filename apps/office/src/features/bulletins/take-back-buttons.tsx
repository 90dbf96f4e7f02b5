import { Button } from '@mantine/core';
import { stageOf, useTakingBack, type OpenEdition } from '@parish/editing';
import { useNavigate } from 'react-router';
import { useServices } from '../../data/services';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { toast } from '../../ui/toast';
import { bulletinKey, refreshEditions, showAsSaved } from './queries';

export function TakeBackButtons(edition: OpenEdition) {
  const { api, queryClient } = useServices();
  const navigate = useNavigate();
  const stage = stageOf(edition.bulletin);

  const { isChanged, discardChanges, withdraw, deleteDraft, error } = useTakingBack(edition, {
    api,
    onWithdrawn(draft, wasPublic) {
      showAsSaved(queryClient, draft);
      toast(wasPublic ? 'Bulletin withdrawn' : 'Bulletin unscheduled');
    },
    onDeleted() {
      refreshEditions(queryClient);
      toast('Draft deleted');
    },
    reload: () => queryClient.invalidateQueries({ queryKey: bulletinKey(edition.bulletin.id) }),
    close: () => void navigate('..', { relative: 'path', replace: true }),
  });

  return (
    <>
      <ErrorText error={error} />
      {isChanged && (
        <AskingButton
          label="Discard my changes"
          title="Discard your changes?"
          message="The edition goes back to how it was last saved."
          onAgreed={discardChanges}
        />
      )}
      {stage === 'scheduled' && (
        <AskingButton
          label="Unschedule"
          title="Unschedule this edition?"
          message="It stays a draft until you publish it."
          onAgreed={withdraw}
        />
      )}
      {stage === 'draft' && (
        <AskingButton
          label="Delete draft"
          title="Delete this draft?"
          message="It is deleted for all staff, with the photos that no other edition has, and cannot be brought back."
          onAgreed={deleteDraft}
        />
      )}
      {stage === 'published' && (
        <AskingButton
          label="Withdraw"
          title="Withdraw this edition?"
          message="It becomes a draft again, which only staff can see. Links to its photos work until you take them down, under Pictures."
          onAgreed={withdraw}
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

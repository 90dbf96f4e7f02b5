import {
  FinishedMessageForm,
  KeptMessageForm,
  MessageForm,
  newMessageForm,
  ToldSheet,
  useMessageSending,
} from '@parish/editing';
import { useWatch } from 'react-hook-form';
import { useNavigate, useSearchParams } from 'react-router';
import { useServices } from '../../data/services';
import { useDiscardableDraft, useKeptDraft, useRestoredDraft } from '../../data/tab-drafts';
import { afterSaving, useUnsavedWork } from '../../ui/unsaved-work';
import { useSchemaForm } from '../../ui/use-schema-form';

export const wholeParish = '';

const wentOutEarlier =
  'This message went out before your last changes. Press Send again to send this version as a second message.';

export function useComposer(parishId: string, firstAudience: string | null) {
  const { api, queryClient, newId } = useServices();
  const navigate = useNavigate();
  const [search] = useSearchParams();

  const kept = useRestoredDraft(KeptMessageForm);
  const offered = newMessageForm({
    id: newId(),
    groupId: search.get('group') ?? firstAudience,
    title: search.get('title') ?? '',
    body: search.get('body') ?? '',
  });
  const { control, handleSubmit, reset, setValue } = useSchemaForm(
    FinishedMessageForm,
    kept ?? offered,
  );
  const restored = useDiscardableDraft(offered, kept, reset);

  const draft = MessageForm.parse(useWatch({ control }));
  const hasWork = draft.title !== '' || draft.body !== '';
  useUnsavedWork(hasWork);
  useKeptDraft(draft, hasWork);

  const { sending, send } = useMessageSending({
    api,
    parishId,
    told: ToldSheet.safeParse(Object.fromEntries(search)).data,
    renewId: () => setValue('id', newId()),
    onOutcome: ({ sent }) => queryClient.setQueryData(['messages', parishId, sent.id], sent),
    close({ id }) {
      void navigate(`/parishes/${parishId}/messages/${id}`, { ...afterSaving, replace: true });
    },
  });

  return {
    control,
    handleSubmit,
    draft,
    restored,
    send,
    isSending: sending.isPending,
    problem: sending.data?.wentOutEarlier ? wentOutEarlier : sending.error,
  };
}

import { NewMessage } from '@parish/contract';
import { ToldSheet, useMessageSending } from '@parish/editing';
import { useWatch } from 'react-hook-form';
import { useNavigate, useSearchParams } from 'react-router';
import { z } from 'zod';
import { useServices } from '../../data/services';
import { useDiscardableDraft, useKeptDraft, useRestoredDraft } from '../../data/tab-drafts';
import { afterSaving, useUnsavedWork } from '../../ui/unsaved-work';
import { useSchemaForm } from '../../ui/use-schema-form';

export const wholeParish = '';

const MessageDraft = z.object({
  /** It outlasts a failed attempt, so that Send after a lost reply makes no second message. */
  id: z.string(),
  groupId: z.string(),
  title: z.string(),
  body: z.string(),
});

const MessageForm = NewMessage.extend({
  groupId: z.string().transform((choice) => (choice === wholeParish ? null : choice)),
});

const wentOutEarlier =
  'This message went out before your last changes. Press Send again to send this version as a second message.';

export function useComposer(parishId: string, firstAudience: string | null) {
  const { api, queryClient, newId } = useServices();
  const navigate = useNavigate();
  const [search] = useSearchParams();

  const kept = useRestoredDraft(MessageDraft);
  const offered = {
    id: newId(),
    groupId: search.get('group') ?? firstAudience ?? wholeParish,
    title: search.get('title') ?? '',
    body: search.get('body') ?? '',
  };
  const { control, handleSubmit, reset, setValue } = useSchemaForm(MessageForm, kept ?? offered);
  const restored = useDiscardableDraft(offered, kept, reset);

  const draft = MessageDraft.parse(useWatch({ control }));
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

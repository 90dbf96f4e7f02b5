import { NewMessage, type SentMessage } from '@parish/contract';
import { isAsDrafted } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useNavigate, useSearchParams } from 'react-router';
import { z } from 'zod';
import { useServices } from '../../data/services';
import { useKeptDraft, useRestoredDraft } from '../../data/tab-drafts';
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

export function useComposer(parishId: string) {
  const { api } = useServices();
  const navigate = useNavigate();
  const [search] = useSearchParams();

  const restored = useRestoredDraft(MessageDraft);
  const offered = {
    id: crypto.randomUUID(),
    groupId: search.get('group') ?? wholeParish,
    title: search.get('title') ?? '',
    body: search.get('body') ?? '',
  };
  const { control, handleSubmit, setValue } = useSchemaForm(MessageForm, restored ?? offered);

  const draft = MessageDraft.parse(useWatch({ control }));
  const hasWork = draft.title !== '' || draft.body !== '';
  useUnsavedWork(hasWork);
  useKeptDraft(draft, hasWork);

  const sending = useMutation({
    mutationFn: (message: NewMessage) => api.sendMessage(parishId, message),
  });

  function showReport(sent: SentMessage, message: NewMessage) {
    if (isAsDrafted(sent, message)) {
      void navigate(`/parishes/${parishId}/messages/${sent.id}`, { ...afterSaving, replace: true });
    } else {
      setValue('id', crypto.randomUUID());
    }
  }

  const isOutdated = sending.isSuccess && !isAsDrafted(sending.data, sending.variables);

  return {
    control,
    handleSubmit,
    draft,
    send: (message: NewMessage) => sending.mutate(message, { onSuccess: showReport }),
    isSending: sending.isPending,
    problem: isOutdated ? wentOutEarlier : sending.error,
  };
}

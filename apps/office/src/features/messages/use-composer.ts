import { isAsDrafted, NewMessage, type SentMessage } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useNavigate, useSearchParams } from 'react-router';
import { z } from 'zod';
import { api } from '../../data/api';
import { afterSaving, useUnsavedWork } from '../../ui/unsaved-work';
import { useSchemaForm } from '../../ui/use-schema-form';

export const wholeParish = '';

const MessageForm = NewMessage.omit({ id: true }).extend({
  groupId: z.string().transform((choice) => (choice === wholeParish ? null : choice)),
});

const wentOutEarlier =
  'This message went out before your last changes. Press Send again to send this version as a second message.';

export function useComposer(parishId: string) {
  const navigate = useNavigate();
  const [search] = useSearchParams();

  // The id outlasts a failed attempt, so that Send after a lost reply makes no second message.
  const [id, setId] = useState(() => crypto.randomUUID());

  const { control, handleSubmit } = useSchemaForm(MessageForm, {
    groupId: search.get('group') ?? wholeParish,
    title: search.get('title') ?? '',
    body: search.get('body') ?? '',
  });
  const [groupId, title, body] = useWatch({ control, name: ['groupId', 'title', 'body'] });
  useUnsavedWork(title !== '' || body !== '');

  const sending = useMutation({
    mutationFn: (message: NewMessage) => api.sendMessage(parishId, message),
  });

  function showReport(sent: SentMessage, message: NewMessage) {
    if (isAsDrafted(sent, message)) {
      void navigate(`/parishes/${parishId}/messages/${sent.id}`, { ...afterSaving, replace: true });
    } else {
      setId(crypto.randomUUID());
    }
  }

  const isOutdated = sending.isSuccess && !isAsDrafted(sending.data, sending.variables);

  return {
    control,
    handleSubmit,
    draft: { groupId, title, body },
    send: (message: Omit<NewMessage, 'id'>) =>
      sending.mutate({ ...message, id }, { onSuccess: showReport }),
    isSending: sending.isPending,
    problem: isOutdated ? wentOutEarlier : sending.error,
  };
}

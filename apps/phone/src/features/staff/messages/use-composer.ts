import { zodResolver } from '@hookform/resolvers/zod';
import {
  FinishedMessageForm,
  KeptMessageForm,
  newMessageForm,
  ToldSheet,
  useMessageSending,
} from '@parish/editing';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../../data/use-services';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { refreshInbox } from '../../messages/use-inbox';
import { useKeptDraft } from '../../account/use-kept-draft';
import { sheetsKey } from '../special-days/queries';
import { showAsSent } from './use-sent-messages';

/** Words that another screen offers. They have a draft of their own, so that none is overwritten. */
const Suggestion = z.object({ topic: z.string(), title: z.string(), body: z.string() });

/** The group whose screen led here. It too has a draft of its own. */
const Addressee = z.object({ groupId: z.string() });

export function useComposer(parishId: string, firstAudience: string | null) {
  const { t } = useTranslation();
  const services = useServices();
  const { api, device, queryClient } = services;
  const router = useRouter();
  const errorMessage = useErrorMessage();

  const params = useLocalSearchParams();
  const suggestion = Suggestion.safeParse(params).data;
  const { title = '', body = '' } = suggestion ?? {};
  const groupId = Addressee.safeParse(params).data?.groupId;
  const topic = suggestion?.topic ?? groupId;
  const subject = topic ? `${parishId}/${topic}` : parishId;

  const form = useForm({
    resolver: zodResolver(FinishedMessageForm),
    defaultValues: newMessageForm({
      id: device.newId(),
      groupId: groupId ?? firstAudience,
      title,
      body,
    }),
  });
  const { forgetDraft, restored } = useKeptDraft({
    name: `message/${subject}.v1`,
    schema: KeptMessageForm,
    form,
  });

  const { sending, send } = useMessageSending({
    api,
    parishId,
    told: ToldSheet.safeParse(params).data,
    renewId: () => form.setValue('id', device.newId()),
    onOutcome({ sent, wentOutEarlier }) {
      showAsSent(services, sent);
      void refreshInbox(queryClient);
      void queryClient.invalidateQueries({ queryKey: sheetsKey(parishId) });
      if (wentOutEarlier) return;

      forgetDraft();
      device.toast(t('staffMessages.sent'), 'done');
    },
    close: (sent) => router.replace(`/staff/${parishId}/messages/${sent.id}`),
  });

  return {
    form,
    forgetDraft,
    restored,
    send: form.handleSubmit(send),
    isSending: sending.isPending,
    isSent: sending.isSuccess && !sending.data.wentOutEarlier,
    problem: sending.data?.wentOutEarlier
      ? t('staffMessages.earlierSent')
      : sending.error && errorMessage(sending.error),
    forgetProblem: sending.reset,
  };
}

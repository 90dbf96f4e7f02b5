import { zodResolver } from '@hookform/resolvers/zod';
import { ToldSheet, type MessageDraft, type ParishSummary } from '@parish/contract';
import {
  FinishedMessageForm,
  formOfDraft,
  KeptMessageForm,
  newMessageForm,
  useMessageComposer,
} from '@parish/editing';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../../data/use-services';
import { refreshInbox } from '../../messages/use-inbox';
import { useKeptDraft } from '../../account/use-kept-draft';
import { sheetsKey } from '../special-days/queries';
import { keptEditName } from './drafts/kept-edits';
import { showAsSent } from './use-sent-messages';

/** Words that another screen offers. They have a draft of their own, so that none is overwritten. */
const Suggestion = z.object({ topic: z.string(), title: z.string(), body: z.string() });

/** The group whose screen led here. It too has a draft of its own. */
const Addressee = z.object({ groupId: z.string() });

const OpenedDraft = z.object({ draftId: z.string() });

/** `saved` is undefined for a new message. */
export function useComposer(
  parish: ParishSummary,
  firstAudience: string | null,
  saved: MessageDraft | undefined,
) {
  const { t } = useTranslation();
  const services = useServices();
  const { api, device, queryClient } = services;
  const router = useRouter();
  const parishId = parish.id;

  const params = useLocalSearchParams();
  const suggestion = Suggestion.safeParse(params).data;
  const { title = '', body = '' } = suggestion ?? {};
  const groupId = Addressee.safeParse(params).data?.groupId;
  const draftId = OpenedDraft.safeParse(params).data?.draftId;
  const topic = suggestion?.topic ?? groupId;
  const subject = topic ? `${parishId}/${topic}` : parishId;

  const form = useForm({
    resolver: zodResolver(FinishedMessageForm),
    defaultValues: saved
      ? formOfDraft(saved)
      : newMessageForm({
          id: device.newId(),
          groupId: groupId ?? firstAudience,
          title,
          body,
        }),
  });
  const { forgetDraft, restored } = useKeptDraft({
    name: draftId ? keptEditName(parishId, draftId) : `message/${subject}.v1`,
    schema: KeptMessageForm,
    form,
  });

  const composer = useMessageComposer({
    api,
    parish,
    form,
    told: ToldSheet.safeParse(params).data,
    newId: () => device.newId(),
    onFinished(done) {
      forgetDraft();
      device.toast(t(`messageDrafts.finished.${done.kind}`), 'done');
      if (done.kind !== 'sent') return;

      showAsSent(services, done.message);
      void refreshInbox(queryClient);
      void queryClient.invalidateQueries({ queryKey: sheetsKey(parishId) });
    },
    close(done) {
      if (done.kind === 'sent') router.replace(`/staff/${parishId}/messages/${done.message.id}`);
      else router.dismissTo(`/staff/${parishId}/messages`);
    },
  });

  return { form, forgetDraft, restored, composer };
}

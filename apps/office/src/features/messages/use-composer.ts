import { ToldSheet, type MessageDraft } from '@parish/contract';
import {
  FinishedMessageForm,
  formOfDraft,
  hasUnsavedMessage,
  KeptMessageForm,
  newMessageForm,
  useMessageComposer,
} from '@parish/editing';
import { useNavigate, useSearchParams } from 'react-router';
import { useServices } from '../../data/services';
import { useDiscardableDraft, useKeptDraft, useRestoredDraft } from '../../data/tab-drafts';
import { useGrant } from '../../data/use-grant';
import { toast } from '../../ui/toast';
import { afterSaving, useUnsavedWork } from '../../ui/unsaved-work';
import { useSchemaForm } from '../../ui/use-schema-form';

export const wholeParish = '';

const toasts = {
  scheduled: 'Message scheduled',
  saved: 'Draft saved',
  cancelled: 'It will not be sent, and is a draft again',
  deleted: 'Message deleted',
};

/** `saved` is undefined for a new message. */
export function useComposer(saved: MessageDraft | undefined) {
  const { api, queryClient, newId } = useServices();
  const { parish, firstAudience } = useGrant();
  const navigate = useNavigate();
  const [search] = useSearchParams();

  const kept = useRestoredDraft(KeptMessageForm);
  const offered = saved
    ? formOfDraft(saved)
    : newMessageForm({
        id: newId(),
        groupId: search.get('group') ?? firstAudience,
        title: search.get('title') ?? '',
        body: search.get('body') ?? '',
      });
  const form = useSchemaForm(FinishedMessageForm, kept ?? offered);
  const restored = useDiscardableDraft(offered, kept, form.reset);

  const composer = useMessageComposer({
    api,
    parish,
    form,
    told: ToldSheet.safeParse(Object.fromEntries(search)).data,
    newId,
    onFinished(done) {
      if (done.kind !== 'sent') toast(toasts[done.kind]);
      else queryClient.setQueryData(['messages', parish.id, done.message.id], done.message);
    },
    close(done) {
      const list = `/parishes/${parish.id}/messages`;
      const next = done.kind === 'sent' ? `${list}/${done.message.id}` : list;

      void navigate(next, { ...afterSaving, replace: true });
    },
  });

  const hasWork = hasUnsavedMessage(composer.values);
  useUnsavedWork(hasWork);
  useKeptDraft(composer.values, hasWork);

  return { form, restored, composer };
}

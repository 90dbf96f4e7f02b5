import { UnreachableError, type Client } from '@parish/client';
import { DraftContent, type ParishSummary, type ToldSheet } from '@parish/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  isSurprise,
  requestAction,
  type ComposerAction,
  type ComposerOutcome,
  type ComposerSuccess,
} from './composer-requests';
import { contentOf, hasUnsavedMessage, mergeMessageForm } from './draft-changes';
import { messageDraftsKey } from './draft-queries';
import { MessageForm } from './message-form';
import { useIsUploadingFlyer } from './use-flyer-field';

interface Options {
  api: Client;
  parish: ParishSummary;
  form: UseFormReturn<MessageForm>;
  told: ToldSheet | undefined;
  newId: () => string;
  /** Called once nothing is left to do, even if the composer was closed meanwhile. */
  onFinished: (success: ComposerSuccess) => void;
  /** Called next, if the composer is still open. */
  close: (success: ComposerSuccess) => void;
}

const statusAfter = { send: 'scheduled', save: 'draft', delete: 'deleted' } as const;

export type MessageComposer = ReturnType<typeof useMessageComposer>;

export function useMessageComposer({ api, parish, form, told, newId, onFinished, close }: Options) {
  const queryClient = useQueryClient();
  const values = MessageForm.parse(useWatch({ control: form.control }));
  const isUploading = useIsUploadingFlyer();
  const readForm = () => MessageForm.parse(form.getValues());

  function request(action: ComposerAction) {
    const asked = readForm();
    form.setValue('tries', [...asked.tries, { ...contentOf(asked), status: statusAfter[action] }]);

    return requestAction(api, parish, action, { ...readForm(), told });
  }

  const acting = useMutation({
    async mutationFn(action: ComposerAction) {
      const outcome = await request(action);

      // The form is read again, since typing may have gone on.
      const next = formAfter(readForm(), outcome, newId);
      form.reset(next, { keepDefaultValues: true });
      if (isSurprise(outcome)) return { surprise: outcome };

      const hasMoreToSave = 'draft' in outcome && hasUnsavedMessage(next);
      return { finished: hasMoreToSave ? undefined : outcome };
    },
    onSuccess({ finished }) {
      void queryClient.invalidateQueries({ queryKey: messageDraftsKey(parish.id) });
      if (finished) onFinished(finished);
    },
  });

  const testing = useMutation({
    mutationFn: ({ groupId, title, body, flyer }: MessageForm) =>
      api.sendTestMessage(parish.id, { groupId, title, body, flyer }),
  });

  function act(action: ComposerAction) {
    testing.reset();
    acting.mutate(action, { onSuccess: ({ finished }) => finished && close(finished) });
  }

  /** A draft may be unfinished, but it must keep to the limits. */
  async function save() {
    const faulty = (['title', 'body', 'sendAt'] as const).filter(
      (field) => !DraftContent.shape[field].safeParse(form.getValues(field)).success,
    );

    if (faulty.length > 0) await form.trigger(faulty, { shouldFocus: true });
    else act('save');
  }

  return {
    values,
    send: () => act('send'),
    save,
    remove: () => act('delete'),
    sendTest: form.handleSubmit((message) => testing.mutate(message)),
    /** The action that awaits its reply. */
    pending: acting.isPending ? acting.variables : undefined,
    isTesting: testing.isPending,
    isBusy: acting.isPending || isUploading,
    isFinished: acting.data?.finished !== undefined,
    surprise: acting.data?.surprise,
    testResult: testing.data,
    error: testing.error ?? acting.error,
    /** Only the reply may have been lost, in which case the message is sent or scheduled. */
    isSendInDoubt: acting.variables === 'send' && acting.error instanceof UnreachableError,
    forgetReplies: () => {
      acting.reset();
      testing.reset();
    },
  };
}

function formAfter(form: MessageForm, outcome: ComposerOutcome, newId: () => string): MessageForm {
  if (outcome.kind === 'clashed') return mergeMessageForm(form, outcome.draft);
  if ('draft' in outcome) return { ...form, base: outcome.draft, tries: [] };

  // The id is spent, so what was typed becomes a new message.
  return isSurprise(outcome) ? { ...form, id: newId(), base: null, tries: [] } : form;
}

import { isBlankMessage, type MessageComposer } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/button';
import { useConfirm } from '../../../../ui/use-confirm';
import { useDraftWords } from './use-draft-words';

/** For the preview. */
export function SendButtons({ composer }: { composer: MessageComposer }) {
  const { t } = useTranslation();
  const { when } = useDraftWords();
  const { sendAt } = composer.values;

  return (
    <>
      <Button
        icon={sendAt ? undefined : 'paper-plane'}
        label={
          sendAt ? t('messageDrafts.schedule', { when: when(sendAt) }) : t('staffMessages.send')
        }
        busy={composer.pending === 'send'}
        disabled={composer.isBusy}
        onPress={composer.send}
      />
      <Button
        variant="outlined"
        label={t('messageDrafts.sendTest')}
        busy={composer.isTesting}
        disabled={composer.isBusy}
        onPress={() => void composer.sendTest()}
      />
    </>
  );
}

/** For the form. */
export function DraftButtons({ composer }: { composer: MessageComposer }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { values, pending, isBusy } = composer;
  const isScheduled = values.base?.status === 'scheduled';

  async function askThenDelete() {
    const agreed = await confirm({
      title: t('messageDrafts.deleteTitle'),
      message: t('messageDrafts.deleteDetail'),
      action: t('messageDrafts.delete'),
    });
    if (agreed) composer.remove();
  }

  if (!values.base && isBlankMessage(values)) return null;

  return (
    <>
      <Button
        variant="outlined"
        label={t(isScheduled ? 'messageDrafts.cancelSending' : 'messageDrafts.save')}
        busy={pending === 'save'}
        disabled={isBusy}
        onPress={() => void composer.save()}
      />
      {values.base && (
        <Button
          variant="plain"
          tone="danger"
          label={t('messageDrafts.delete')}
          busy={pending === 'delete'}
          disabled={isBusy}
          onPress={() => void askThenDelete()}
        />
      )}
    </>
  );
}

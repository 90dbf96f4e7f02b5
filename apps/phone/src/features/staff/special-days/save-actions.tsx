import { limits } from '@parish/contract';
import type { SheetEditor } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { useConfirm } from '../../../ui/use-confirm';
import { OnlineOnly } from '../online-only';

export function SaveActions({ editor }: { editor: SheetEditor }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { problem, hasChanges } = editor;

  async function discard() {
    const agreed = await confirm({ title: t('staff.discardTitle'), action: t('staff.discard') });

    if (agreed) editor.discard();
  }

  return (
    <>
      {editor.wasChangedMeanwhile && (
        <Notice icon="information-circle-outline">{t('staffDays.changedMeanwhile')}</Notice>
      )}
      {problem && (
        <Notice icon="alert-circle-outline" tone="danger">
          {t(`staffDays.problems.${problem}`, { limit: limits.addedTimes })}
        </Notice>
      )}
      <ErrorNotice error={editor.error} />
      {!hasChanges && <Text tone="faded">{t('staffDays.unconfirmed')}</Text>}
      <OnlineOnly>
        <Button label={t('staffEvents.save')} busy={editor.isSaving} onPress={editor.save} />
      </OnlineOnly>
      {hasChanges && (
        <Button
          variant="plain"
          tone="danger"
          label={t('staff.discardDraft')}
          onPress={() => void discard()}
        />
      )}
    </>
  );
}

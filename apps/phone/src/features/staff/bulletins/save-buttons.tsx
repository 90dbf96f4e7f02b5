import type { EditionProblem, OpenEdition, SaveIntent } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { Notice } from '../../../ui/notice';
import { OnlineOnly } from '../online-only';
import { useSaving } from './use-saving';

export function SaveButtons({ edition }: { edition: OpenEdition }) {
  const { t } = useTranslation();
  const { attempt, problems, pendingIntent, isSendingPhoto, wasOutOfDate, error } =
    useSaving(edition);
  const isDraft = edition.bulletin.status === 'draft';

  const wordsFor = (problem: EditionProblem) =>
    problem === 'invalid' ? t('staffBulletins.tooLong') : t(`staffBulletins.missing.${problem}`);

  const buttonFor = (intent: SaveIntent) => ({
    busy: pendingIntent === intent,
    disabled: pendingIntent !== undefined || isSendingPhoto,
    onPress: () => void attempt(intent),
  });

  return (
    <>
      {problems.length > 0 && (
        <Notice icon="alert-circle-outline" tone="danger">
          {problems.map(wordsFor).join('\n')}
        </Notice>
      )}
      {wasOutOfDate && (
        <Notice icon="alert-circle-outline">
          {t(`staffBulletins.outOfDate.${isDraft ? 'draft' : 'published'}`)}
        </Notice>
      )}
      <ErrorNotice error={error} />
      {isSendingPhoto && <Notice icon="image-outline">{t('staffBulletins.photoOnItsWay')}</Notice>}
      <OnlineOnly>
        {isDraft ? (
          <>
            <Button label={t('staffBulletins.publish')} {...buttonFor('publish')} />
            <Button
              variant="outlined"
              label={t('staffBulletins.saveDraft')}
              {...buttonFor('save')}
            />
          </>
        ) : (
          <Button label={t('staffBulletins.saveCorrection')} {...buttonFor('save')} />
        )}
      </OnlineOnly>
    </>
  );
}

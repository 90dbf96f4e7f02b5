import {
  stageOf,
  usePublishingChoice,
  type EditionProblem,
  type OpenEdition,
  type SaveIntent,
} from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { Notice } from '../../../ui/notice';
import { OnlineOnly } from '../online-only';
import { EmailButton } from './email-button';
import { PublishingFields } from './publishing-fields';
import { useSaving } from './use-saving';

export function SaveButtons({ edition, timezone }: { edition: OpenEdition; timezone: string }) {
  const { t } = useTranslation();
  const { bulletin } = edition;
  const { choice, change } = usePublishingChoice(bulletin);
  const { attempt, problems, pendingIntent, isSendingPhoto, wasOutOfDate, error } = useSaving(
    edition,
    choice,
  );
  const stage = stageOf(bulletin);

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
          {t(`staffBulletins.outOfDate.${bulletin.status}`)}
        </Notice>
      )}
      <ErrorNotice error={error} />
      {isSendingPhoto && <Notice icon="image-outline">{t('staffBulletins.photoOnItsWay')}</Notice>}
      <OnlineOnly>
        {stage === 'published' ? (
          <>
            <Button label={t('staffBulletins.saveCorrection')} {...buttonFor('save')} />
            <EmailButton edition={edition} />
          </>
        ) : (
          <>
            <PublishingFields
              bulletin={bulletin}
              timezone={timezone}
              choice={choice}
              onChange={change}
            />
            <Button
              label={t(
                choice.publishAt ? 'staffBulletins.saveAndSchedule' : 'staffBulletins.publish',
              )}
              {...buttonFor('publish')}
            />
          </>
        )}
        {stage === 'draft' && (
          <Button variant="outlined" label={t('staffBulletins.saveDraft')} {...buttonFor('save')} />
        )}
      </OnlineOnly>
    </>
  );
}

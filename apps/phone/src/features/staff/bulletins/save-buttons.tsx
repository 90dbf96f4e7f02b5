import { missingParts, NewBulletin } from '@parish/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../data/failures';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { Notice } from '../../../ui/notice';
import { useConfirm } from '../../../ui/use-confirm';
import { OnlineOnly } from '../online-only';
import type { OpenEdition } from './use-edition-draft';
import { useEditionSaving, type Intent } from './use-edition-saving';
import { useIsSendingPhoto } from './use-photo-upload';

export function SaveButtons({ edition }: { edition: OpenEdition }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { sending, send } = useEditionSaving(edition);
  const isSendingPhoto = useIsSendingPhoto();
  const draft = useWatch({ control: edition.form.control, compute: (values) => values });
  const [tried, setTried] = useState<Intent>();

  const { status, announced } = edition.bulletin;
  const isDraft = status === 'draft';

  function problemsFor(intent: Intent) {
    const mustBeWhole = intent === 'publish' || !isDraft;
    const missing = mustBeWhole ? missingParts(draft) : [];
    const problems: string[] = missing.map((part) => t(`staffBulletins.missing.${part}`));
    if (!NewBulletin.safeParse(draft).success) problems.push(t('staffBulletins.tooLong'));

    return problems;
  }

  const confirmPublishing = () =>
    confirm({
      title: t('staffBulletins.publishTitle'),
      message: t(announced ? 'staffBulletins.republishDetail' : 'staffBulletins.publishDetail'),
      action: t('staffBulletins.publish'),
      isDestructive: false,
    });

  async function attempt(intent: Intent) {
    setTried(intent);
    if (problemsFor(intent).length > 0) return;

    if (intent === 'save' || (await confirmPublishing())) send(intent);
  }

  const buttonFor = (intent: Intent) => ({
    busy: sending.isPending && sending.variables === intent,
    disabled: sending.isPending || isSendingPhoto,
    onPress: () => void attempt(intent),
  });

  const problems = tried ? problemsFor(tried) : [];
  const isToldAlready = draft.isMerged && isRefusal(sending.error, 'edited_meanwhile');

  return (
    <>
      {problems.length > 0 && (
        <Notice icon="alert-circle-outline" tone="danger">
          {problems.join('\n')}
        </Notice>
      )}
      {!isToldAlready && <ErrorNotice error={sending.error} />}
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

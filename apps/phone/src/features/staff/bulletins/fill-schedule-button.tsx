import { listsAnotherWeek } from '@parish/contract';
import { useScheduleFilling, type ParishWeek } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { useFormat } from '../../../i18n/use-format';
import { useLanguage } from '../../../i18n/use-language';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { useConfirm } from '../../../ui/use-confirm';
import { OnlineOnly } from '../online-only';
import type { BlockFieldsProps } from './block-text-field';

export function FillScheduleButton({
  block,
  onChange,
  week,
}: BlockFieldsProps & { week: ParishWeek }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const format = useFormat();
  const language = useLanguage();
  const confirm = useConfirm();

  const { fill, isPending, isWeekEmpty, error } = useScheduleFilling({
    api,
    week,
    block,
    onChange,
    confirmReplacing: () =>
      confirm({ title: t('staffBulletins.replaceTitle'), action: t('staffBulletins.replace') }),
  });

  return (
    <OnlineOnly>
      <Button
        variant="outlined"
        icon="calendar-outline"
        label={t('staffBulletins.fillSchedule')}
        busy={isPending}
        onPress={() => void fill(language)}
      />
      <Text variant="caption" tone="faded" style={{ textAlign: 'center' }}>
        {t('staffBulletins.fillDetail', { date: format.date(week.firstDay, 'day') })}
      </Text>
      {listsAnotherWeek(block, week.firstDay) && (
        <Notice icon="calendar-outline">{t('staffBulletins.anotherWeek')}</Notice>
      )}
      {isWeekEmpty && <Notice icon="calendar-outline">{t('staffBulletins.emptyWeek')}</Notice>}
      <ErrorNotice error={error} />
    </OnlineOnly>
  );
}

import { hasContent } from '@parish/contract';
import { fetchWeekRows, type ParishWeek } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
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

  const filling = useMutation({
    mutationFn: () => fetchWeekRows(api, week, language),
    onSuccess(rows) {
      if (rows.length > 0) onChange({ rows });
    },
  });

  async function fill() {
    const question = {
      title: t('staffBulletins.replaceTitle'),
      action: t('staffBulletins.replace'),
    };

    if (!hasContent(block) || (await confirm(question))) filling.mutate();
  }

  return (
    <OnlineOnly>
      <Button
        variant="outlined"
        icon="calendar-outline"
        label={t('staffBulletins.fillSchedule')}
        busy={filling.isPending}
        onPress={() => void fill()}
      />
      <Text variant="caption" tone="faded" style={{ textAlign: 'center' }}>
        {t('staffBulletins.fillDetail', { date: format.date(week.firstDay, 'day') })}
      </Text>
      {filling.data?.length === 0 && (
        <Notice icon="calendar-outline">{t('staffBulletins.emptyWeek')}</Notice>
      )}
      <ErrorNotice error={filling.error} />
    </OnlineOnly>
  );
}

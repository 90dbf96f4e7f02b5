import type { BulletinSummary } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';

export function usePublishingWords() {
  const { t } = useTranslation();
  const format = useFormat();

  const when = (time: string) => `${format.date(time, 'shortDay')}, ${format.time(time)}`;

  function stage({ status, schedule }: BulletinSummary): string {
    if (schedule) return t('staffBulletins.scheduledFor', { when: when(schedule.publishAt) });

    return t(`staffBulletins.status.${status}`);
  }

  function reach(count: number | undefined): string {
    if (count === undefined) return t('staffBulletins.goesToList');

    return count === 0 ? t('staffBulletins.emptyList') : t('staffBulletins.goesTo', { count });
  }

  return { when, stage, reach };
}

import type { Parish } from '@parish/contract';
import { dateInZone, dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';

interface Props {
  parish: Pick<Parish, 'name' | 'timesConfirmedAt' | 'timesListedAt' | 'timezone'>;
  /** For a list that mixes parishes. */
  namesParish?: boolean;
}

export function hasTimesSource({ timesConfirmedAt, timesListedAt }: Parish) {
  return timesConfirmedAt !== null || timesListedAt !== null;
}

/** Says whether the parish confirmed its times or a directory listed them, and when. */
export function TimesSource({ parish, namesParish = false }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, timesConfirmedAt, timesListedAt, timezone } = parish;
  const dateOf = (instant: string) =>
    format.date(dateInZone(new Date(instant), timezone), 'shortDate');

  function source() {
    if (timesConfirmedAt) return t('times.confirmed', { date: dateOf(timesConfirmedAt) });
    if (timesListedAt) return t('times.listed', { date: dateOf(timesListedAt) });

    return t('times.unconfirmed');
  }

  return (
    <Text variant="caption" tone="faded">
      {dotted(namesParish && name, source())}
    </Text>
  );
}

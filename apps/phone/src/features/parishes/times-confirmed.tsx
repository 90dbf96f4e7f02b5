import type { Parish } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { dateInZone } from '../../i18n/date-formats';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';

export function TimesConfirmed({
  parish,
}: {
  parish: Pick<Parish, 'timesConfirmedAt' | 'timezone'>;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timesConfirmedAt, timezone } = parish;
  const date = timesConfirmedAt && dateInZone(new Date(timesConfirmedAt), timezone);

  return (
    <Text variant="caption" tone="faded">
      {date
        ? t('parishes.timesConfirmed', { date: format.date(date, 'shortDate') })
        : t('parishes.timesUnconfirmed')}
    </Text>
  );
}

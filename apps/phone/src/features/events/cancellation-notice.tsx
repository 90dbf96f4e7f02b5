import type { Occurrence } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Notice } from '../../ui/notice';
import { cancellationOf } from './cancellation';

/** Says that an occurrence is off, or on which of its days. Otherwise it draws nothing. */
export function CancellationNotice({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cancelled, cancelledDates = [] } = occurrence;

  if (!cancelled && cancelledDates.length === 0) return null;

  const dates = dotted(...cancelledDates.map((date) => format.date(date, 'day')));

  return (
    <Notice icon="close-circle-outline" tone="danger">
      {cancelled ? cancellationOf(t, occurrence) : t('events.cancelledOn', { dates })}
    </Notice>
  );
}

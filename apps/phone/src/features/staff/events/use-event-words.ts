import type { EventFields, ParishSummary } from '@parish/contract';
import { describeRule, dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { useLanguage } from '../../../i18n/use-language';
import { useOccurrenceTimes } from '../../events/use-occurrence-times';
import { useParish } from '../../parishes/use-parish';

export function useEventWords({ id, timezone }: ParishSummary) {
  const { t } = useTranslation();
  const format = useFormat();
  const times = useOccurrenceTimes();
  const language = useLanguage();
  const churches = useParish(id).data?.churches ?? [];

  const recurrence = (event: EventFields) => describeRule(event, timezone, language);

  return {
    times,
    recurrence,

    piece: (piece: EventFields) =>
      t('staffEvents.piece', {
        date: format.date(piece.start, 'shortMonthAndDay'),
        details: dotted(piece.title, recurrence(piece), times(piece)),
      }),

    place: ({ churchId, location }: EventFields) =>
      dotted(churches.find((church) => church.id === churchId)?.name, location),
  };
}

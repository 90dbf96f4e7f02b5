import type { EventFields, ParishSummary } from '@parish/contract';
import { describeRule, dotted } from '@parish/presentation';
import { useLanguage } from '../../../i18n/use-language';
import { useOccurrenceTimes } from '../../events/use-occurrence-times';
import { useParish } from '../../parishes/use-parish';

export function useEventWords({ id, timezone }: ParishSummary) {
  const language = useLanguage();
  const churches = useParish(id).data?.churches ?? [];

  return {
    times: useOccurrenceTimes(),

    recurrence: (event: EventFields) => describeRule(event, timezone, language),

    place: ({ churchId, location }: EventFields) =>
      dotted(churches.find((church) => church.id === churchId)?.name, location),
  };
}

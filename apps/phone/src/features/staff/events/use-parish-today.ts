import type { ParishSummary } from '@parish/contract';
import { useNow } from '../../../data/present';
import { dateInZone } from '../../../i18n/date-formats';

export function useParishToday(parish: ParishSummary) {
  return dateInZone(useNow(), parish.timezone);
}

import type { ParishSummary } from '@parish/contract';
import { dateInZone } from '@parish/presentation';
import { useNow } from '../../../data/current-time';

export function useParishToday(parish: ParishSummary) {
  return dateInZone(useNow(), parish.timezone);
}

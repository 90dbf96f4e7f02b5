import { wallTimeAt } from '@parish/contract';
import { useGrant } from './use-grant';

export function useParishToday(): string {
  return wallTimeAt(new Date(), useGrant().parish.timezone).slice(0, 10);
}

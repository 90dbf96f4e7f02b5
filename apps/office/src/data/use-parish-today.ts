import { wallTimeAt } from '@parish/contract';
import { useClock } from './clock';
import { useGrant } from './use-grant';

export function useParishToday(): string {
  return wallTimeAt(useClock().now(), useGrant().parish.timezone).slice(0, 10);
}

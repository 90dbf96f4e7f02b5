import { limits } from '@parish/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/use-services';
import type { Position } from '../../device/device';
import { usePausedText } from './use-paused-text';

/** Undefined while there is neither enough text nor a position to search by. */
export function useParishSearch(typed: string, position: Position | undefined) {
  const { api } = useServices();
  const text = usePausedText(typed);

  const q = text.length >= limits.searchMinLength ? text : undefined;
  const enabled = q !== undefined || position !== undefined;

  // Not a saved query: a position is never stored.
  const search = useQuery({
    queryKey: ['parish-search', q, position],
    queryFn: () => api.searchParishes({ q, ...position }),
    placeholderData: keepPreviousData,
    enabled,
  });

  return enabled ? search : undefined;
}

import { limits } from '@parish/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../data/use-services';
import type { Position } from '../../device/device';
import { useDebouncedText } from '../../ui/use-debounced-text';
import { leadingParishOf } from '../favorites/use-favorites';
import { useKnownPosition } from '../location/use-locating';

const firstPage: { cursor?: string } = {};

/** Undefined while there is neither enough text nor a position from "Near me" to search by. */
export function useParishSearch(typed: string, nearMe: Position | undefined) {
  const { api, favorites } = useServices();
  const text = useDebouncedText(typed);
  const knownPosition = useKnownPosition();

  // Read once, so that starring a row neither reorders the list nor draws it again.
  const [nearParishId] = useState(() => leadingParishOf(favorites.store.getState())?.id);

  const q = text.length >= limits.searchMinLength ? text : undefined;
  const origin = nearMe ?? knownPosition ?? { nearParishId };
  const enabled = q !== undefined || nearMe !== undefined;

  // Not a saved query: a position is never stored.
  const search = useInfiniteQuery({
    queryKey: ['parish-search', q, origin],
    queryFn: ({ pageParam }) => api.searchParishes({ q, ...origin, ...pageParam }),
    initialPageParam: firstPage,
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
    placeholderData: keepPreviousData,
    enabled,
  });

  return enabled ? search : undefined;
}

import { limits } from '@parish/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../data/use-services';
import type { Position } from '../../device/device';

const typingPauseMs = 200;

/** Undefined while there is neither enough text nor a position to search by. */
export function useParishSearch(typed: string, position: Position | undefined) {
  const { api } = useServices();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), typingPauseMs);

    return () => clearTimeout(timer);
  }, [typed]);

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

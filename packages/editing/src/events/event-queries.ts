// The keys begin with 'me', which the phone clears when the account changes.
import type { Client } from '@parish/client';
import { ruleOfRecurrence, type Recurrence } from '@parish/contract';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { EditTarget } from './event-draft';
import { loadEditable } from './load-editable';

export function useEditableEvent(api: Client, target: EditTarget | undefined) {
  return useQuery({
    queryKey: ['me', 'editable-event', target],
    queryFn: target ? () => loadEditable(api, target) : skipToken,
    // Nothing is remembered, so that editing never begins from an old version.
    gcTime: 0,
  });
}

/** The next dates that the server makes of a recurrence. */
export function useNextStarts(
  api: Client,
  parishId: string,
  start: string,
  recurrence: Recurrence,
  season: string | null,
) {
  const rrule = ruleOfRecurrence(recurrence);

  return useQuery({
    queryKey: ['me', 'next-starts', parishId, start, rrule, season],
    queryFn: rrule
      ? () => api.previewStarts(parishId, { start, rrule, ...(season && { season }) })
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

import { StaffEvents } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../../data/saved-query';
import { useServices } from '../../../data/use-services';
import type { Services } from '../../../services';
import { occurrencesKey } from '../../events/use-occurrences';

export const staffEventsKey = (parishId: string) => ['me', 'staff-events', parishId];

export function useSeries(parishId: string) {
  const { api, device } = useServices();

  return useQuery({
    ...savedQuery(device.cache, {
      queryKey: staffEventsKey(parishId),
      schema: StaffEvents,
      fetch: () => api.listSeries(parishId),
    }),
    staleTime: 0,
  });
}

export function useStaffOccurrence(parishId: string, id: string, originalStart: string) {
  const { api } = useServices();

  return useQuery({
    queryKey: [...staffEventsKey(parishId), id, originalStart],
    queryFn: () => api.getOccurrence(id, originalStart),
    staleTime: 0,
  });
}

/** Brings both the staff's screens and the parishioners' up to date. */
export function refreshEvents({ queryClient }: Services, parishId: string) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: staffEventsKey(parishId) }),
    queryClient.invalidateQueries({ queryKey: occurrencesKey(parishId) }),
  ]);
}

import { useQuery } from '@tanstack/react-query';
import { api } from '../../data/api';
import { queryClient } from '../../data/query-client';

export function useParishDetails(parishId: string) {
  return useQuery({
    queryKey: ['parish-details', parishId],
    queryFn: () => api.getParishDetails(parishId),
    // The form must start from the latest version, never from a remembered one.
    gcTime: 0,
  });
}

export function refreshParishDetails() {
  return queryClient.invalidateQueries({ queryKey: ['parish-details'] });
}

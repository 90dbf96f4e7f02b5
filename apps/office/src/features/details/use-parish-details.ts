import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useServices } from '../../data/services';

export function useParishDetails(parishId: string) {
  const { api } = useServices();

  return useQuery({
    queryKey: ['parish-details', parishId],
    queryFn: () => api.getParishDetails(parishId),
    // The form must start from the latest version, never from a remembered one.
    gcTime: 0,
  });
}

export function refreshParishDetails(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: ['parish-details'] });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services';

export function useShortAddress(parishId: string) {
  const { api } = useServices();

  return useQuery({
    queryKey: ['short-address', parishId],
    queryFn: () => api.getShortAddress(parishId),
  });
}

export function useShortAddressChange(parishId: string) {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (shortName: string) => api.changeShortAddress(parishId, shortName),
    onSuccess: (address) => queryClient.setQueryData(['short-address', parishId], address),
  });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { toast } from '../../ui/toast';

export function useReports() {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    queryKey: ['time-reports', parish.id],
    queryFn: () => api.listTimeReports(parish.id),
  });
}

export function useMarkDone(parishId: string) {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (ids: string[]) => api.markReportsDone(parishId, ids),
    onSuccess: () => {
      toast('Marked done');
      return Promise.all([
        queryClient.invalidateQueries({ queryKey: ['time-reports'] }),
        queryClient.invalidateQueries({ queryKey: ['publisher'] }),
      ]);
    },
  });
}

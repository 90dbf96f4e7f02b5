import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';

export function useChecks() {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    // Under the events' key, so that any change to an event brings the checks up to date.
    queryKey: ['events', parish.id, 'checks'],
    queryFn: () => api.listScheduleChecks(parish.id),
  });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/use-services';
import { useLanguage } from '../../../i18n/use-language';
import { parishQuery } from '../../parishes/use-parish';
import { refreshEvents, staffEventsKey } from '../events/event-queries';

export function useChecks(parishId: string) {
  const { api } = useServices();
  const language = useLanguage();

  return useQuery({
    // Under the events' key, so that any change to an event brings the checks up to date.
    queryKey: [...staffEventsKey(parishId), 'checks', language],
    queryFn: () => api.listScheduleChecks(parishId, { language }),
    staleTime: 0,
  });
}

export interface Answer {
  send: () => Promise<unknown>;
  /** What to say when it has worked. */
  done: string;
}

export function useAnswer(parishId: string, { send, done }: Answer) {
  const services = useServices();
  const { queryKey } = parishQuery(services, parishId);

  return useMutation({
    mutationFn: send,
    onSuccess: () => services.device.toast(done, 'done'),
    onSettled: () =>
      Promise.all([
        refreshEvents(services, parishId),
        services.queryClient.invalidateQueries({ queryKey }),
      ]),
  });
}

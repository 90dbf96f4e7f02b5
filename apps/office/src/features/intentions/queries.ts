// The keys are under the events' key, so that any change to an event brings these up to date.
import { addDays, sundayOnOrAfter } from '@parish/liturgy/dates';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { type OfficeClient, useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';

/** A week runs from Monday, so that a Sunday Mass and its vigil share one. */
export function mondayOf(date: string): string {
  return addDays(sundayOnOrAfter(date), -6);
}

export function weekQuery(api: OfficeClient, parishId: string, monday: string) {
  return queryOptions({
    queryKey: ['events', parishId, 'intention-week', monday],
    queryFn: () => api.getIntentionWeek(parishId, monday),
  });
}

export const waitingKey = (parishId: string) => ['events', parishId, 'waiting-intentions'];

export function useWaitingIntentions() {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    queryKey: waitingKey(parish.id),
    queryFn: () => api.listWaitingIntentions(parish.id),
    // A colleague's cancellation must not open a dialog over what is being typed.
    refetchOnWindowFocus: false,
  }).data?.intentions;
}

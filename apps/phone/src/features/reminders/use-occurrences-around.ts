import { CurrentDate } from '@parish/contract';
import { useQueries } from '@tanstack/react-query';
import { combinedStatus } from '../../data/combined-status';
import { useToday } from '../../data/current-time';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import type { Services } from '../../services';
import { occurrencesKey, useOccurrences } from '../events/use-occurrences';
import { monthsToWatch } from './chosen-occurrences';

/** A date may be put off to any month, so the server is asked where it is now. */
export function currentDateQuery(
  { api, device }: Pick<Services, 'api' | 'device'>,
  parishId: string,
  eventId: string,
  date: string,
) {
  return savedQuery(device.cache, {
    queryKey: [...occurrencesKey(parishId), 'current-date', eventId, date],
    schema: CurrentDate,
    fetch: () => api.getCurrentDate(parishId, { eventId, date }),
  });
}

/** A parish's occurrences in the months where a series, or one date of it, is to be found. */
export function useOccurrencesAround(parishId: string, eventId: string, date: string | null) {
  const services = useServices();
  const today = useToday();

  const dates = date === null ? [] : [date];
  const lookUps = useQueries({
    queries: dates.map((each) => currentDateQuery(services, parishId, eventId, each)),
  });
  const lookUp = combinedStatus(lookUps);
  const months = useOccurrences([parishId], monthsToWatch(today, date, lookUps[0]?.data?.date));

  return {
    occurrences: months.occurrences,
    isLoaded: months.isLoaded && lookUp.isLoaded,
    error: months.error ?? lookUp.error,
    refetch: () => Promise.all([months.refetch(), lookUp.refetch()]),
  };
}

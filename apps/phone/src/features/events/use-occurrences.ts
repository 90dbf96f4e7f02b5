import { Occurrences, type Occurrence } from '@parish/contract';
import { addDays, datesBetween, monthOf, monthRange } from '@parish/liturgy/dates';
import { useQueries, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { combinedStatus } from '../../data/combined-status';
import { useToday } from '../../data/current-time';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import type { Services } from '../../services';
import { joinMonths } from './occurrences';

const comingDays = 21;

export const occurrencesKey = (parishId: string) => ['occurrences', parishId];

export function refreshOccurrences(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: ['occurrences'] });
}

// `fetchedAt` is in milliseconds since 1970. 0.1.0 did not save it.
const SavedMonth = Occurrences.extend({ fetchedAt: z.number().default(0) });

// One parish's month is the unit that is fetched and saved. Every screen is made of such units,
// so what one screen has loaded serves the others, also offline and after the favorites change.
export function monthQuery(
  { api, device }: Pick<Services, 'api' | 'device'>,
  parishId: string,
  month: string,
) {
  return savedQuery(device.cache, {
    queryKey: [...occurrencesKey(parishId), month],
    schema: SavedMonth,
    async fetch() {
      const reply = await api.listOccurrences({ parishIds: [parishId], ...monthRange(month) });

      return { ...reply, fetchedAt: device.clock.now().getTime() };
    },
  });
}

function combine(months: UseQueryResult<{ occurrences: Occurrence[] }>[]) {
  return {
    occurrences: joinMonths(months.map((month) => month.data?.occurrences ?? [])),
    ...combinedStatus(months),
  };
}

/** In time order, with ties in the order of `parishIds`. */
export function useOccurrences(parishIds: string[], months: string[]) {
  const services = useServices();

  return useQueries({
    queries: parishIds.flatMap((id) => months.map((month) => monthQuery(services, id, month))),
    combine,
  });
}

/** Covers at least the next `days`, and yesterday, whose night may not be over. */
export function comingMonths(today: string, days = comingDays) {
  const dates = datesBetween(addDays(today, -1), addDays(today, days));

  return [...new Set(dates.map(monthOf))];
}

export function useComingOccurrences(parishIds: string[], days = comingDays) {
  return useOccurrences(parishIds, comingMonths(useToday(), days));
}

/** Covers at least the date, and the day before, for a vigil or a night that runs into it. */
export function useDayWithEve(parishId: string, date: string) {
  return useOccurrences([parishId], [...new Set([addDays(date, -1), date].map(monthOf))]);
}

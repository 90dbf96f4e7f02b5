import { CalendarDayReply } from '@parish/contract';
import type { CalendarDay, CalendarRegion } from '@parish/liturgy/vocabulary';
import { useQueries } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { phonesCalendar } from './phones-calendar';

/**
 * Each day comes from the phone's own calendar or, where that fails, from the server's copy.
 * A day that neither gives is undefined.
 */
export function useCalendarDays(dates: string[], region: CalendarRegion) {
  const { api, device } = useServices();
  const language = useLanguage();
  const fromPhone = phonesCalendar(device.calendarSource, language);

  const days = new Map<string, CalendarDay | undefined>(
    dates.map((date) => [date, fromPhone(date, region)]),
  );

  const fromServer = useQueries({
    queries: dates
      .filter((date) => days.get(date) === undefined)
      .map((date) =>
        savedQuery(device.cache, {
          queryKey: ['calendar', date, region, language],
          schema: CalendarDayReply,
          fetch: () => api.getCalendarDay(date, { region, language }),
        }),
      ),
  });

  for (const { data } of fromServer) {
    if (data) days.set(data.date, data);
  }

  return days;
}

export function useCalendarDay(date: string, region: CalendarRegion) {
  return useCalendarDays([date], region).get(date);
}

import { Devotional } from '@parish/contract';
import { calendarRegions, type CalendarRegion } from '@parish/liturgy/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { readReply, replyKey } from '../../data/saved-replies';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { useCalendarRegion } from '../favorites/use-favorites';

export function useDevotional(date: string) {
  const { api, device } = useServices();
  const region = useCalendarRegion();
  const language = useLanguage();

  const keyIn = (each: CalendarRegion) => ['devotionals', date, each, language];
  const savedIn = (each: CalendarRegion) =>
    readReply(device.cache, replyKey(keyIn(each)), Devotional);

  return useQuery({
    ...savedQuery(device.cache, {
      queryKey: keyIn(region),
      schema: Devotional,
      fetch: () => api.getDevotional(date, { region, language }),
    }),
    // The publisher writes one for all regions, so a copy seen at another parish will do meanwhile.
    initialData: () => savedIn(region) ?? calendarRegions.map(savedIn).find(Boolean),
  });
}

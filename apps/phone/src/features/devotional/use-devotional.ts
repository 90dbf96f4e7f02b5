import { Devotional } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { useCalendarRegion } from '../favorites/use-favorites';

export function useDevotional(date: string) {
  const { api, device } = useServices();
  const region = useCalendarRegion();
  const language = useLanguage();

  return useQuery(
    savedQuery(device.cache, {
      queryKey: ['devotionals', date, region, language],
      schema: Devotional,
      fetch: () => api.getDevotional(date, { region, language }),
    }),
  );
}

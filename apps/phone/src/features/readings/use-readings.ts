import { DayReadings } from '@parish/contract';
import type { CalendarRegion, Language } from '@parish/liturgy/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';

export function readingsKey(date: string, region: CalendarRegion, language: Language) {
  return ['readings', date, region, language];
}

export function useReadings(date: string, region: CalendarRegion) {
  const { api, device } = useServices();
  const language = useLanguage();

  return useQuery(
    savedQuery(device.cache, {
      queryKey: readingsKey(date, region, language),
      schema: DayReadings,
      fetch: () => api.getReadings(date, { region, language }),
    }),
  );
}

import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/use-services';
import { useLanguage } from '../../../i18n/use-language';
import { staffEventsKey } from '../events/event-queries';

export const sheetsKey = (parishId: string) => [...staffEventsKey(parishId), 'sheet'];

export const sheetKey = (parishId: string, date: string, language: string) => [
  ...sheetsKey(parishId),
  date,
  language,
];

export function useDaySheet(parishId: string, date: string) {
  const { api } = useServices();
  const language = useLanguage();

  return useQuery({
    queryKey: sheetKey(parishId, date, language),
    queryFn: () => api.getDaySheet(parishId, date, { language }),
    // Nothing is remembered, so that neither an edit nor a message begins from an old version.
    gcTime: 0,
    staleTime: 0,
  });
}

export function useSpecialDays(parishId: string) {
  const { api } = useServices();
  const language = useLanguage();

  return useQuery({
    queryKey: [...staffEventsKey(parishId), 'special-days', language],
    queryFn: () => api.listSpecialDays(parishId, { language }),
    staleTime: 0,
  });
}

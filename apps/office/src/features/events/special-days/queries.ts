import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';

export const sheetKey = (parishId: string, date: string) => ['events', parishId, 'sheet', date];

export function useDaySheet(date: string) {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    queryKey: sheetKey(parish.id, date),
    queryFn: () => api.getDaySheet(parish.id, date),
    // Nothing is remembered, so that neither an edit nor a message begins from an old version.
    gcTime: 0,
  });
}

export function useSpecialDays() {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    queryKey: ['events', parish.id, 'special-days'],
    queryFn: () => api.listSpecialDays(parish.id),
  });
}

export function useSpecialDaysPath() {
  return `/parishes/${useGrant().parish.id}/days`;
}

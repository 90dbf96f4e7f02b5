import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';

/** None until they have loaded, since the month is of use without them. */
export function useFeasts(month: string) {
  const { api } = useServices();
  const region = useGrant().parish.calendarRegion;

  const query = useQuery({
    queryKey: ['feasts', region, month],
    queryFn: () => api.listFeasts(`${month}-01`, { region }),
    staleTime: Infinity,
  });

  return query.data?.feasts ?? [];
}

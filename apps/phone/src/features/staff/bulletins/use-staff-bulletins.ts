import { Artworks, Bulletin, Bulletins } from '@parish/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { savedPages, savedQuery } from '../../../data/saved-query';
import { useServices } from '../../../data/use-services';
import type { Services } from '../../../services';
import { refreshBulletins } from '../../bulletins/use-bulletins';

export function useStaffBulletins(parishId: string) {
  const { api, device } = useServices();

  return useInfiniteQuery({
    ...savedPages(device.cache, {
      queryKey: ['me', 'staff-bulletins', parishId],
      schema: Bulletins,
      fetch: (cursor) => api.listStaffBulletins(parishId, { cursor }),
    }),
    staleTime: 0,
  });
}

export function staffBulletinQuery(
  { api, device }: Services,
  { id, parishId }: Pick<Bulletin, 'id' | 'parishId'>,
) {
  return {
    ...savedQuery(device.cache, {
      queryKey: ['me', 'staff-bulletin', id],
      schema: Bulletin,
      fetch: () => api.getStaffBulletin(parishId, id),
    }),
    staleTime: 0,
  };
}

export function useArtLibrary() {
  const { api, device } = useServices();

  return useQuery(
    savedQuery(device.cache, { queryKey: ['art'], schema: Artworks, fetch: () => api.listArt() }),
  );
}

export function refreshLists({ queryClient }: Services) {
  void queryClient.invalidateQueries({ queryKey: ['me', 'staff-bulletins'] });
  void refreshBulletins(queryClient);
}

export function showAsSaved(services: Services, bulletin: Bulletin) {
  const { queryKey } = staffBulletinQuery(services, bulletin);

  services.queryClient.setQueryData(queryKey, bulletin);
  // Only a fetch replaces the copy that is saved on the phone.
  void services.queryClient.invalidateQueries({ queryKey });
  refreshLists(services);
}

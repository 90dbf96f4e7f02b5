import { Bulletin, Bulletins } from '@parish/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { isRefusal } from '../../data/failures';
import { savedPages, savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import type { Services } from '../../services';

export const bulletinsKey = (parishId: string) => ['bulletins', parishId];
export const bulletinKey = (id: string) => ['bulletin', id];

export function useBulletins(parishId: string) {
  const { api, device } = useServices();

  return useInfiniteQuery(
    savedPages(device.cache, {
      queryKey: bulletinsKey(parishId),
      schema: Bulletins,
      fetch: (cursor) => api.listBulletins(parishId, { cursor }),
    }),
  );
}

export function refreshBulletins(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: ['bulletins'] });
}

/** The data is null for a withdrawn edition. That is saved too, in place of the phone's copy. */
export function useBulletin(id: string) {
  const { api, device, queryClient } = useServices();

  return useQuery({
    ...savedQuery(device.cache, {
      queryKey: bulletinKey(id),
      schema: Bulletin.nullable(),
      async fetch() {
        const bulletin = await fetchPublished(api, id);

        // The saved lists must lead back to a new edition, and no longer to a withdrawn one.
        const isPublished = bulletin !== null;
        if (isListed(queryClient, id) !== isPublished) {
          void queryClient.invalidateQueries({ queryKey: ['bulletins'] }, { cancelRefetch: false });
        }

        return bulletin;
      },
    }),
    staleTime: 0,
  });
}

function isListed(queryClient: QueryClient, id: string) {
  return queryClient
    .getQueriesData<InfiniteData<z.infer<typeof Bulletins>>>({ queryKey: ['bulletins'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .some((page) => page.bulletins.some((bulletin) => bulletin.id === id));
}

async function fetchPublished(api: Services['api'], id: string) {
  try {
    const bulletin = await api.getBulletin(id);

    // Staff are sent drafts too, which must not stay on the phone after they sign out.
    return bulletin.status === 'published' ? bulletin : null;
  } catch (error) {
    if (isRefusal(error, 'not_found')) return null;

    throw error;
  }
}

import { Favorites, type Channels } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function favoriteRequests(send: Send) {
  return {
    listFavorites: () => send('/v1/me/favorites', Favorites),

    addFavorite: (parishId: string) =>
      send(path`/v1/me/favorites/${parishId}`, Favorites, { method: 'put' }),

    removeFavorite: (parishId: string, searchParams: { leaveGroups?: boolean } = {}) =>
      send(path`/v1/me/favorites/${parishId}`, Favorites, { method: 'delete', searchParams }),

    orderFavorites: (parishIds: string[]) =>
      send('/v1/me/favorites', Favorites, { method: 'patch', json: { parishIds } }),

    setParishChannels: (parishId: string, json: Partial<Channels>) =>
      send(path`/v1/me/favorites/${parishId}/channels`, Favorites, { method: 'put', json }),
  };
}

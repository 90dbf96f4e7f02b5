import {
  Channels,
  Favorites,
  FavoritesOrder,
  IdParams,
  UnfavoritePreview,
  UnfavoriteQuery,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import {
  addFavorite,
  listFavorites,
  listMembershipsAt,
  orderFavorites,
  removeFavorite,
  setParishChannels,
} from './favorites';

export function favoriteRoutes(api: Api, context: Context): void {
  const response = { 200: Favorites };
  const favoritesOf = async (userId: string) => ({
    parishes: await listFavorites(context, userId),
  });

  api.get(
    '/v1/me/favorites',
    { config: { access: 'signed-in' }, schema: { summary: 'My favorites, in order', response } },
    (request) => favoritesOf(callerOf(request).userId),
  );

  api.patch(
    '/v1/me/favorites',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Reorder my favorites', body: FavoritesOrder, response },
    },
    async (request) => {
      const { userId } = callerOf(request);
      await orderFavorites(context, userId, request.body.parishIds);
      return favoritesOf(userId);
    },
  );

  api.put(
    '/v1/me/favorites/:id',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Make a parish a favorite', params: IdParams, response },
    },
    async (request) => {
      const { userId } = callerOf(request);
      await addFavorite(context, userId, request.params.id);
      return favoritesOf(userId);
    },
  );

  api.get(
    '/v1/me/favorites/:id/removal-preview',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Whether I have groups to leave with this favorite',
        params: IdParams,
        response: { 200: UnfavoritePreview },
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      const memberships = await listMembershipsAt(context, userId, request.params.id);
      return { hasGroups: memberships.length > 0 };
    },
  );

  api.delete(
    '/v1/me/favorites/:id',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Remove a favorite, and leave its groups if asked',
        params: IdParams,
        querystring: UnfavoriteQuery,
        response,
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      await removeFavorite(context, userId, request.params.id, request.query);
      return favoritesOf(userId);
    },
  );

  api.put(
    '/v1/me/favorites/:id/channels',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Choose how messages to the whole parish arrive',
        params: IdParams,
        body: Channels.partial(),
        response,
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      await setParishChannels(context, userId, request.params.id, request.body);
      return favoritesOf(userId);
    },
  );
}

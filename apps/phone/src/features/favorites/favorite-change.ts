import type { Client } from '@parish/client';
import { z } from 'zod';
import { SavedChannels, SavedParish } from '../../data/saved-parish';

export const FavoriteChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('add'), parishId: z.string() }),
  /** A guest's favorite. It is carried whole, to be offered again if the account has no room. */
  z.object({ kind: z.literal('merge'), parish: SavedParish }),
  z.object({ kind: z.literal('remove'), parishId: z.string(), leaveGroups: z.boolean() }),
  z.object({ kind: z.literal('order'), parishIds: z.array(z.string()) }),
  z.object({
    kind: z.literal('channels'),
    parishId: z.string(),
    channels: SavedChannels.partial(),
  }),
]);
export type FavoriteChange = z.infer<typeof FavoriteChange>;

export function sendFavoriteChange(api: Client, change: FavoriteChange) {
  switch (change.kind) {
    case 'add':
      return api.addFavorite(change.parishId);
    case 'merge':
      return api.addFavorite(change.parish.id);
    case 'remove':
      return api.removeFavorite(change.parishId, { leaveGroups: change.leaveGroups });
    case 'order':
      return api.orderFavorites(change.parishIds);
    case 'channels':
      return api.setParishChannels(change.parishId, change.channels);
  }
}

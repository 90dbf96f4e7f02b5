import { z } from 'zod';
import { Channels } from './channels';
import { Id } from './fields';
import { limits } from './limits';
import { ParishSummary } from './parishes';

export const Favorite = ParishSummary.extend({
  street: z.string().optional(),
  /** How messages to the whole parish arrive. */
  channels: Channels,
});
export type Favorite = z.infer<typeof Favorite>;

export const Favorites = z.object({ parishes: z.array(Favorite) });

/** An id that is not a favorite is passed over, and a favorite that is left out goes last. */
export const FavoritesOrder = z.object({ parishIds: z.array(Id).max(limits.favoriteParishes) });

export const UnfavoriteQuery = z.object({ leaveGroups: z.stringbool().default(false) });

export function hasRoomForFavorite(favoriteCount: number): boolean {
  return favoriteCount < limits.favoriteParishes;
}

import { limits } from './limits';

export function hasRoomForFavorite(favoriteCount: number): boolean {
  return favoriteCount < limits.favoriteParishes;
}

import { useMemberships } from '../account/use-memberships';
import { useFavorites } from './use-favorites';

/** The favorites in their order, then any other parish where the user is in a group. */
export function useOwnParishes() {
  const favorites = useFavorites();
  const memberships = useMemberships().data ?? [];

  const names = new Map(favorites.map(({ id, name }) => [id, name]));
  for (const { parishId, parishName } of memberships) {
    if (!names.has(parishId)) names.set(parishId, parishName);
  }

  return Array.from(names, ([id, name]) => ({ id, name }));
}

import type { Favorite } from '@parish/contract';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';
import { withDistinctNames } from './distinct-names';

/** For showing, not for saving: two of one name have their places added to it. */
export function useFavorites() {
  const parishes = useStore(useServices().favorites.store, (state) => state.parishes);

  return useMemo(() => withDistinctNames(parishes), [parishes]);
}

/** Names a parish as `useFavorites` does, if it is one of them. */
export function useParishName() {
  const favorites = useFavorites();

  return ({ parishId, parishName }: { parishId: string; parishName: string }) =>
    favorites.find(({ id }) => id === parishId)?.name ?? parishName;
}

/** A guest's favorites that did not fit into the account at sign-in. */
export function useLeftOverFavorites() {
  const { parishes, leftOver } = useStore(useServices().favorites.store);

  return leftOver.filter((parish) => !parishes.some(({ id }) => id === parish.id));
}

export function useIsFavorite(parishId: string) {
  return useStore(useServices().favorites.store, (state) =>
    state.parishes.some(({ id }) => id === parishId),
  );
}

/** Undefined under "All", which takes at least two favorites. */
export function useSelectedParish() {
  const favorites = useFavorites();
  const selectedId = useStore(useServices().favorites.store, (state) => state.selectedId);

  return favorites.length === 1 ? favorites[0] : favorites.find(({ id }) => id === selectedId);
}

/** The selected parish, or every favorite under "All". */
export function useShownParishes() {
  const favorites = useFavorites();
  const selected = useSelectedParish();

  return selected ? [selected] : favorites;
}

/** The selected parish, or the first favorite under "All". */
export function leadingParishOf(state: { parishes: Favorite[]; selectedId: string | null }) {
  return state.parishes.find(({ id }) => id === state.selectedId) ?? state.parishes[0];
}

export function useCalendarRegion(): CalendarRegion {
  return useStore(
    useServices().favorites.store,
    (state) => leadingParishOf(state)?.calendarRegion ?? 'us',
  );
}

import type { Favorite } from '@parish/contract';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';

export function useFavorites() {
  return useStore(useServices().favorites.store, (state) => state.parishes);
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
  return useStore(useServices().favorites.store, ({ parishes, selectedId }) =>
    parishes.length === 1 ? parishes[0] : parishes.find(({ id }) => id === selectedId),
  );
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

import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';

export function useFavorites() {
  return useStore(useServices().favorites.store, (state) => state.parishes);
}

export function useIsFavorite(parishId: string) {
  return useStore(useServices().favorites.store, (state) =>
    state.parishes.some(({ id }) => id === parishId),
  );
}

/** Undefined under "All". */
export function useSelectedParish() {
  return useStore(useServices().favorites.store, (state) =>
    state.parishes.find(({ id }) => id === state.selectedId),
  );
}

/** The selected parish, or every favorite under "All". */
export function useShownParishes() {
  const favorites = useFavorites();
  const selected = useSelectedParish();

  return selected ? [selected] : favorites;
}

/** The calendar follows the selected parish, and the first favorite under "All". */
export function useCalendarRegion(): CalendarRegion {
  return useStore(useServices().favorites.store, ({ parishes, selectedId }) => {
    const leading = parishes.find(({ id }) => id === selectedId) ?? parishes[0];

    return leading?.calendarRegion ?? 'us';
  });
}

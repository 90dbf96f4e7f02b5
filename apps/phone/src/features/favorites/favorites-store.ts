import { hasRoomForFavorite, ParishSummary } from '@parish/contract';
import { z } from 'zod';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';

const Favorites = z.object({
  parishes: z.array(ParishSummary),
  /** The parish chosen in the switcher, or null for "All". */
  selectedId: z.string().nullable(),
});

export function createFavorites(storage: KeyValueStore) {
  const store = createSavedStore(storage, {
    key: 'favorites.v1',
    schema: Favorites,
    initial: { parishes: [], selectedId: null },
  });

  return {
    store,

    /** Adds the parish and switches to it, unless the list is full. */
    add(parish: ParishSummary): 'added' | 'full' {
      const others = store.getState().parishes.filter(({ id }) => id !== parish.id);
      if (!hasRoomForFavorite(others.length)) return 'full';

      // Parsing drops a search result's distance, which would tell where the user was.
      store.setState({ parishes: [...others, ParishSummary.parse(parish)], selectedId: parish.id });

      return 'added';
    },

    remove(parishId: string) {
      store.setState(({ parishes, selectedId }) => ({
        parishes: parishes.filter(({ id }) => id !== parishId),
        selectedId: selectedId === parishId ? null : selectedId,
      }));
    },

    select(selectedId: string | null) {
      store.setState({ selectedId });
    },
  };
}

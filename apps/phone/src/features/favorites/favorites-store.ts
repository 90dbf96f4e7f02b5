import {
  hasRoomForFavorite,
  parishDefaultChannels,
  type Channels,
  type Favorite,
} from '@parish/contract';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import { SavedChannels, SavedParish } from '../../data/saved-parish';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';

const SavedFavorite = SavedParish.extend({ channels: SavedChannels });

const SavedFavorites = z.object({
  parishes: z.array(SavedFavorite),
  /** The parish chosen in the switcher, or null for "All". */
  selectedId: z.string().nullable(),
  /** A guest's favorites that the account had no room for, until the user chooses which to keep. */
  leftOver: z.array(SavedParish),
});

const none = { parishes: [], selectedId: null, leftOver: [] };

/** The favorites on this phone, which every screen reads, for a guest and a member alike. */
export function createFavorites(storage: KeyValueStore) {
  const store = createSavedStore(storage, {
    key: 'favorites.v1',
    schema: SavedFavorites,
    initial: none,
  });
  const list = () => store.getState().parishes;

  function replace(parishes: Favorite[]) {
    const selected = parishes.find(({ id }) => id === store.getState().selectedId);

    store.setState({ parishes, selectedId: selected?.id ?? null });
  }

  return {
    store,
    replace,

    /** Adds the parish and switches to it, unless the list is full. */
    add(parish: SavedParish): 'added' | 'full' {
      const others = list().filter(({ id }) => id !== parish.id);
      if (!hasRoomForFavorite(others.length)) return 'full';

      // Parsing drops a search result's distance, which would tell where the user was.
      const favorite = SavedFavorite.parse({ channels: parishDefaultChannels, ...parish });
      store.setState({ parishes: [...others, favorite], selectedId: parish.id });

      return 'added';
    },

    remove(parishId: string) {
      replace(list().filter(({ id }) => id !== parishId));
    },

    /** Takes the server's latest details. For a merged parish, those are the kept one's. */
    update(parishId: string, latest: SavedParish) {
      const { selectedId } = store.getState();
      const hasBoth = latest.id !== parishId && list().some(({ id }) => id === latest.id);

      const parishes = list().flatMap((parish) => {
        if (parish.id !== parishId) return parish;

        return hasBoth ? [] : SavedFavorite.parse({ ...parish, ...latest });
      });
      if (hashKey(parishes) === hashKey(list())) return;

      store.setState({ parishes, selectedId: selectedId === parishId ? latest.id : selectedId });
    },

    order(parishIds: string[]) {
      replace([...list()].sort((a, b) => parishIds.indexOf(a.id) - parishIds.indexOf(b.id)));
    },

    setChannels(parishId: string, channels: Partial<Channels>) {
      replace(
        list().map((parish) =>
          parish.id === parishId
            ? { ...parish, channels: { ...parish.channels, ...channels } }
            : parish,
        ),
      );
    },

    select(selectedId: string | null) {
      store.setState({ selectedId });
    },

    clear: () => store.setState(none),
  };
}

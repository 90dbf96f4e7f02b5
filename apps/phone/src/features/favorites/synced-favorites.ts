import type { Client } from '@parish/client';
import type { Channels, User } from '@parish/contract';
import { z } from 'zod';
import { isRefusal } from '../../data/failures';
import { createPendingChanges } from '../../data/pending-changes';
import { SavedChannels, SavedParish } from '../../data/saved-parish';
import type { KeyValueStore } from '../../device/device';
import { createFavorites } from './favorites-store';

interface Account {
  api: Client;
  isSignedIn(): boolean;
  onRefused(error: unknown): void;
  onGroupsLeft(): void;
}

const mergeOf = (parish: SavedParish): FavoriteChange => ({ kind: 'merge', parish });

/** Makes each change on the phone at once and, for someone signed in, in their account after. */
export function createSyncedFavorites(
  storage: KeyValueStore,
  { api, isSignedIn, onRefused, onGroupsLeft }: Account,
) {
  const onPhone = createFavorites(storage);
  const { store } = onPhone;

  const pending = createPendingChanges(storage, {
    key: 'favorite-changes.v1',
    schema: FavoriteChange,
    fetch: () => api.listFavorites(),
    show: ({ parishes }) => onPhone.replace(parishes),

    async send(change) {
      await sendFavoriteChange(api, change);
      if (change.kind === 'remove' && change.leaveGroups) onGroupsLeft();
    },

    onRefused(change, error) {
      if (change.kind === 'merge' && isRefusal(error, 'favorites_full')) {
        store.setState(({ leftOver }) => ({ leftOver: [...leftOver, change.parish] }));
      } else {
        onRefused(error);
      }
    },
  });

  function tellAccount(change: FavoriteChange) {
    if (isSignedIn()) void pending.add(change);
  }

  return {
    store,
    select: onPhone.select,
    update: onPhone.update,
    isBehind: pending.hasUnsent,

    add(parish: SavedParish) {
      const outcome = onPhone.add(parish);
      if (outcome === 'added') tellAccount({ kind: 'add', parishId: parish.id });

      return outcome;
    },

    remove(parishId: string, { leaveGroups }: { leaveGroups: boolean }) {
      onPhone.remove(parishId);
      tellAccount({ kind: 'remove', parishId, leaveGroups });
    },

    order(parishIds: string[]) {
      onPhone.order(parishIds);
      tellAccount({ kind: 'order', parishIds });
    },

    setChannels(parishId: string, channels: Partial<Channels>) {
      onPhone.setChannels(parishId, channels);
      tellAccount({ kind: 'channels', parishId, channels });
    },

    forgetLeftOver: () => store.setState({ leftOver: [] }),

    async sync() {
      if (isSignedIn()) await pending.sync();
    },

    joinAccount: (user: User) => pending.resumeFor(user, store.getState().parishes.map(mergeOf)),

    leaveAccount(user: User | null) {
      pending.holdFor(user, store.getState().leftOver.map(mergeOf));
      onPhone.clear();
    },
  };
}

const FavoriteChange = z.discriminatedUnion('kind', [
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
type FavoriteChange = z.infer<typeof FavoriteChange>;

function sendFavoriteChange(api: Client, change: FavoriteChange) {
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

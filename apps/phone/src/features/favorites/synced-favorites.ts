import type { Client } from '@parish/client';
import type { Channels, User } from '@parish/contract';
import { isRefusal } from '../../data/failures';
import { createPendingChanges } from '../../data/pending-changes';
import type { SavedParish } from '../../data/saved-parish';
import type { KeyValueStore } from '../../device/device';
import { FavoriteChange, sendFavoriteChange } from './favorite-change';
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
    followMerge: onPhone.followMerge,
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

import type { Client } from '@parish/client';
import type { User } from '@parish/contract';
import { z } from 'zod';
import { createPendingChanges } from '../../data/pending-changes';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';

interface Account {
  api: Client;
  isSignedIn(): boolean;
  onRefused(error: unknown): void;
}

/** Stars a prayer on the phone at once and, for someone signed in, in their account after. */
export function createStars(storage: KeyValueStore, { api, isSignedIn, onRefused }: Account) {
  const store = createSavedStore(storage, {
    key: 'starred-prayers.v1',
    schema: z.object({ prayerIds: z.array(z.string()) }),
    initial: { prayerIds: [] },
  });

  const pending = createPendingChanges(storage, {
    key: 'star-changes.v1',
    schema: z.object({ prayerId: z.string(), starred: z.boolean() }),
    send: ({ prayerId, starred }) =>
      starred ? api.starPrayer(prayerId) : api.unstarPrayer(prayerId),
    onRefused: (_change, error) => onRefused(error),
    fetch: () => api.listStarredPrayers(),
    show: ({ stars }) => store.setState({ prayerIds: stars.map(({ prayerId }) => prayerId) }),
  });

  return {
    store,
    isBehind: pending.hasUnsent,

    set(prayerId: string, starred: boolean) {
      const others = store.getState().prayerIds.filter((id) => id !== prayerId);
      store.setState({ prayerIds: starred ? [...others, prayerId] : others });

      if (isSignedIn()) void pending.add({ prayerId, starred });
    },

    async sync() {
      if (isSignedIn()) await pending.sync();
    },

    joinAccount(user: User) {
      const asGuest = store.getState().prayerIds.map((prayerId) => ({ prayerId, starred: true }));

      return pending.resumeFor(user, asGuest);
    },

    leaveAccount(user: User | null) {
      pending.holdFor(user);
      store.setState({ prayerIds: [] });
    },
  };
}

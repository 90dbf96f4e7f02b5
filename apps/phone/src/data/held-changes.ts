import { z } from 'zod';
import type { KeyValueStore } from '../device/device';
import { readOrSetAside } from './damaged-values';
import type { SavedKey } from './saved-store';

// Never an address, which can pass to another account and must not outlast its own.
const Owner = z.object({ id: z.string() });
export type Owner = z.infer<typeof Owner>;

/** Changes that were unsent when a session ended. They wait for the same account to sign in again. */
export function createHeldChanges<Change>(
  storage: KeyValueStore,
  name: SavedKey,
  schema: z.ZodType<Change>,
) {
  const key = `held/${name}`;
  const Held = z.array(z.object({ owner: Owner, change: schema }));
  const read = () => readOrSetAside(storage, key, Held) ?? [];

  return {
    keep(user: Owner, changes: Change[]) {
      const added = changes.map((change) => ({ owner: { id: user.id }, change }));

      if (added.length > 0) storage.set(key, JSON.stringify([...read(), ...added]));
    },

    take(user: Owner) {
      const held = read();
      const own = held.filter(({ owner }) => owner.id === user.id);
      const others = held.filter((entry) => !own.includes(entry));

      if (own.length > 0) storage.set(key, JSON.stringify(others));

      return own.map(({ change }) => change);
    },
  };
}

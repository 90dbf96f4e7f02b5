import { z } from 'zod';
import type { KeyValueStore } from '../device/device';
import { readOrBackUp } from './damaged-values';
import type { SavedKey } from './saved-store';

// An id, never an email or phone: those can move to another account, and must go when it is deleted.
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
  const read = () => readOrBackUp(storage, key, Held) ?? [];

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

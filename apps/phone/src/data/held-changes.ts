import { z } from 'zod';
import type { KeyValueStore } from '../device/device';
import { readOrSetAside } from './damaged-values';
import type { SavedKey } from './saved-store';

const Owner = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Owner = z.infer<typeof Owner>;

/** An account that is folded into another loses its session and its id, but hands on its address. */
function isSamePerson(owner: Owner, user: Owner) {
  return (
    owner.id === user.id ||
    (owner.email !== null && owner.email === user.email) ||
    (owner.phone !== null && owner.phone === user.phone)
  );
}

/** Changes that were unsent when a session ended. They wait for the same person to sign in again. */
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
      const added = changes.map((change) => ({ owner: Owner.parse(user), change }));

      if (added.length > 0) storage.set(key, JSON.stringify([...read(), ...added]));
    },

    take(user: Owner) {
      const held = read();
      const own = held.filter(({ owner }) => isSamePerson(owner, user));
      const others = held.filter((entry) => !own.includes(entry));

      if (own.length > 0) storage.set(key, JSON.stringify(others));

      return own.map(({ change }) => change);
    },
  };
}

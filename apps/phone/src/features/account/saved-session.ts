import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { readOrBackUp } from '../../data/damaged-values';
import { SavedParish } from '../../data/saved-parish';
import { createSavedStore } from '../../data/saved-store';
import type { Device, KeyValueStore } from '../../device/device';

const SavedUser = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  phoneVerified: z.boolean(),
  smsStopped: z.boolean(),
  language: z.enum(languages),
  createdAt: z.string(),
  isPublisher: z.boolean(),
  grants: z.array(z.object({ parish: SavedParish, role: z.enum(['admin', 'editor']) })),
  ledGroups: z.array(z.object({ id: z.string(), parish: SavedParish })).default([]),
});

const SavedTokens = z.object({
  current: z.string().nullable(),
  /** Sessions that have ended on this phone, and that the server has yet to be told of. */
  ended: z.array(z.string()),
});
type SavedTokens = z.infer<typeof SavedTokens>;

const tokensKey = 'tokens.v1';
const noTokens: SavedTokens = { current: null, ended: [] };

export function createUserStore(storage: KeyValueStore) {
  return createSavedStore(storage, {
    key: 'account.v1',
    schema: z.object({ user: SavedUser.nullable() }),
    initial: { user: null },
  });
}

/** A keychain can fail for a while, so it is asked again at each use until it answers. */
export function createTokenStore(device: Device) {
  let known: SavedTokens | undefined;
  let hasReported = false;

  function read() {
    try {
      known ??= readOrBackUp(device.keychain, tokensKey, SavedTokens) ?? noTokens;
    } catch (error) {
      if (!hasReported) device.reportError(error);
      hasReported = true;
    }

    return known;
  }

  const get = () => read() ?? noTokens;

  return {
    get,
    isReadable: () => read() !== undefined,

    set(changes: Partial<SavedTokens>) {
      known = { ...get(), ...changes };
      device.keychain.set(tokensKey, JSON.stringify(known));
    },
  };
}

import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { createSavedStore } from '../../data/saved-store';
import type { Keychain, KeyValueStore } from '../../device/device';
import { SavedParish } from '../favorites/saved-parish';

const SavedUser = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  phoneVerified: z.boolean(),
  smsStopped: z.boolean().default(false),
  language: z.enum(languages),
  createdAt: z.string(),
  isPublisher: z.boolean(),
  grants: z.array(z.object({ parish: SavedParish, role: z.enum(['admin', 'editor']) })),
});

const SavedTokens = z.object({
  current: z.string().nullable(),
  /** Sessions that have ended on this phone, and that the server has yet to be told of. */
  ended: z.array(z.string()),
});

export function createUserStore(storage: KeyValueStore) {
  return createSavedStore(storage, {
    key: 'account.v1',
    schema: z.object({ user: SavedUser.nullable() }),
    initial: { user: null },
  });
}

export function createTokenStore(keychain: Keychain) {
  return createSavedStore(keychain, {
    key: 'tokens.v1',
    schema: SavedTokens,
    initial: { current: null, ended: [] },
  });
}

import type { z } from 'zod';
import { createStore } from 'zustand';
import type { KeyValueStore } from '../device/device';
import { readOrBackUp } from './damaged-values';

/** Ends in the format's version. A new format takes a new key and migrates from the old one. */
export type SavedKey = `${string}.v${number}`;

interface SavedStoreOptions<State> {
  key: SavedKey;
  schema: z.ZodType<State>;
  initial: NoInfer<State>;
}

/** State that survives a restart. */
export function createSavedStore<State>(
  storage: Pick<KeyValueStore, 'get' | 'set'>,
  { key, schema, initial }: SavedStoreOptions<State>,
) {
  const store = createStore<State>(() => readOrBackUp(storage, key, schema) ?? initial);

  store.subscribe((state) => storage.set(key, JSON.stringify(state)));

  return store;
}

import type { KeyValueStore } from '@parish/phone/src/device/device';

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();

  return {
    get: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    keys: () => [...values.keys()],
  };
}

import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../device';

export function openStore(id: string): KeyValueStore {
  const mmkv = createMMKV({ id });

  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  };
}

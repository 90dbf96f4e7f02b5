import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../device';

export function openStore(id: string): KeyValueStore {
  // By default, MMKV empties a whole file whose checksum is wrong.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });

  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  };
}

import type { z } from 'zod';
import type { KeyValueStore } from '../device/device';

/** Undefined when nothing is saved under the key, or when what is saved is damaged. */
export function readSaved<Value>(
  store: Pick<KeyValueStore, 'get'>,
  key: string,
  schema: z.ZodType<Value>,
) {
  const json = store.get(key);
  if (json === undefined) return undefined;

  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

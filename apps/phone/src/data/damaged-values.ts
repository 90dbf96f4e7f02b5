import type { z } from 'zod';
import type { Device, KeyValueStore } from '../device/device';
import { readSaved } from './read-saved';

const copySuffix = '.damaged';
const untoldKey = 'untold-damage.v1';

/** Reads what the user made. A damaged value is backed up, or the next save would destroy it. */
export function readOrBackUp<Value>(
  storage: Pick<KeyValueStore, 'get' | 'set'>,
  key: string,
  schema: z.ZodType<Value>,
) {
  const value = readSaved(storage, key, schema);
  if (value !== undefined) return value;

  const damaged = storage.get(key);
  if (damaged !== undefined && damaged !== storage.get(key + copySuffix)) {
    storage.set(key + copySuffix, damaged);
    storage.set(untoldKey, 'true');
  }

  return undefined;
}

/** Tells the user, once, if a damaged value has been backed up. */
export function reportDamagedValues(device: Device, message: string) {
  if (device.storage.get(untoldKey) === undefined) return;

  device.storage.remove(untoldKey);
  device.toast(message, 'error');
  device.reportError(new Error('A saved value could not be read'));
}

export const isDamagedCopy = (key: string) => key.endsWith(copySuffix);

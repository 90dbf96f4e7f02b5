import type { Device, KeyValueStore } from '../device/device';

/**
 * Wraps the device's stores so that a failed write, as on a full disk, does not throw.
 * `onUnsaved` is called when writes of the user's own data start to fail. Cache failures are silent.
 */
export function withSafeWrites(device: Device, onUnsaved: () => void): Device {
  return {
    ...device,
    storage: { ...device.storage, set: guardedSet(device.storage, onUnsaved) },
    keychain: { ...device.keychain, set: guardedSet(device.keychain, onUnsaved) },
    cache: { ...device.cache, set: guardedSet(device.cache) },
  };
}

function guardedSet(store: Pick<KeyValueStore, 'set'>, onFirstFailure?: () => void) {
  let isFailing = false;

  return (key: string, value: string) => {
    try {
      store.set(key, value);
      isFailing = false;
    } catch {
      if (!isFailing) onFirstFailure?.();
      isFailing = true;
    }
  };
}

import type { Device, KeyValueStore } from '../device/device';

/**
 * The same device, on which a write that fails throws nothing: the app goes on from memory.
 * `onUnsaved` is called when what the user made starts going unsaved. Replies go unsaved quietly.
 */
export function survivingFullDisk(device: Device, onUnsaved: () => void): Device {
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

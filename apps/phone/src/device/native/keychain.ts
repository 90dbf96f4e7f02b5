import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../device';

// A backup restored to another phone must not sign that phone in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  get: (key) => SecureStore.getItem(key, options) ?? undefined,
  set: (key, value) => SecureStore.setItem(key, value, options),
};

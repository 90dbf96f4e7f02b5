import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../device';
import { reportError } from './crash-reports';

// A backup restored to another phone must not sign that phone in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  get(key) {
    try {
      return SecureStore.getItem(key, options) ?? undefined;
    } catch (error) {
      // A value that Android cannot decrypt would throw at every launch. Signing in replaces it.
      reportError(error);

      return undefined;
    }
  },

  set: (key, value) => SecureStore.setItem(key, value, options),
};

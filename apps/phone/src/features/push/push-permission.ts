import { AppState } from 'react-native';
import { z } from 'zod';
import { createSavedStore } from '../../data/saved-store';
import type { Device } from '../../device/device';

export function createPushPermission({ push, storage }: Device) {
  // Android does not tell "not asked yet" from "refused once", so the app remembers that it asked.
  const store = createSavedStore(storage, {
    key: 'push-permission.v1',
    schema: z.object({ wasAsked: z.boolean(), isAllowed: z.boolean() }),
    initial: { wasAsked: false, isAllowed: false },
  });

  async function read() {
    store.setState({ isAllowed: await push.isAllowed() });
  }

  return {
    store,

    async askOnce() {
      if (store.getState().wasAsked) return;

      store.setState({ isAllowed: await push.askPermission(), wasAsked: true });
    },

    /** Reads the permission now and at each return, perhaps from Settings. Returns a stop function. */
    watch() {
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') void read();
      });
      void read();

      return () => appState.remove();
    },
  };
}

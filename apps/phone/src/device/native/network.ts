import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network } from '../device';

export const network: Network = {
  watch(listener) {
    let needsFirstState = true;

    void getNetworkStateAsync().then(({ isConnected = true }) => {
      if (needsFirstState) listener(isConnected);
    });

    const subscription = addNetworkStateListener(({ isConnected = true }) => {
      needsFirstState = false;
      listener(isConnected);
    });

    return () => {
      needsFirstState = false;
      subscription.remove();
    };
  },
};

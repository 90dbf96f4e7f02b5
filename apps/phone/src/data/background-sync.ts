import { AppState } from 'react-native';
import type { Network } from '../device/device';

const retryEveryMs = 30_000;

interface Work {
  sync(): unknown;
  isBehind(): boolean;
}

/**
 * Syncs at launch, whenever the app or the network returns, and every half minute while behind.
 * Returns a stop function.
 */
export function startBackgroundSync(network: Network, { sync, isBehind }: Work) {
  let hadNetwork = false;

  // Android reports the same network again whenever its strength or speed changes.
  const stopWatchingNetwork = network.watch((hasNetwork) => {
    if (hasNetwork && (!hadNetwork || isBehind())) void sync();
    hadNetwork = hasNetwork;
  });

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void sync();
  });

  const retries = setInterval(() => {
    if (isBehind()) void sync();
  }, retryEveryMs);

  return () => {
    stopWatchingNetwork();
    appState.remove();
    clearInterval(retries);
  };
}

import { UnreachableError } from '@parish/client';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Network } from '../device/device';
import { keepTrying } from './keep-trying';
import { useServices } from './use-services';

type Connection = StoreApi<{ hasNetwork: boolean; serverAnswers: boolean }>;

const freshForMs = 60_000;

export function createConnection(): Connection {
  return createStore<ReturnType<Connection['getState']>>(() => ({
    hasNetwork: true,
    serverAnswers: true,
  }));
}

export function createQueryClient(connection: Connection) {
  return new QueryClient({
    queryCache: new QueryCache({
      onSettled(_data, error) {
        connection.setState({ serverAnswers: !(error instanceof UnreachableError) });
      },
    }),
    // The client does the retrying. A request is tried even when the phone reports no network,
    // so that it fails at once and the screen can say so.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: freshForMs },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refreshes what is on screen when the app returns, or when the network or the server may have. */
export function watchConnection(connection: Connection, network: Network, queries: QueryClient) {
  const stopWatching = network.watch((hasNetwork) => connection.setState({ hasNetwork }));

  const stopTrying = keepTrying(network, {
    sync: () => queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    isBehind: () => connection.getState().hasNetwork && !connection.getState().serverAnswers,
  });

  return () => {
    stopWatching();
    stopTrying();
  };
}

/** Wi-Fi that leads nowhere counts as offline too. */
export function useIsOffline() {
  return useStore(useServices().connection, (state) => !state.hasNetwork || !state.serverAnswers);
}

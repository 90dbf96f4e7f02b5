import { UnreachableError, type Client } from '@parish/client';
import { QueryClient } from '@tanstack/react-query';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Network } from '../device/device';
import { keepTrying } from './keep-trying';
import { useServices } from './use-services';

type Connection = StoreApi<{ hasNetwork: boolean; serverAnswers: boolean; isSlow: boolean }>;

const freshForMs = 60_000;
const slowAfterMs = 3_000;

export function createConnection(): Connection {
  return createStore<ReturnType<Connection['getState']>>(() => ({
    hasNetwork: true,
    serverAnswers: true,
    isSlow: false,
  }));
}

/** Returns the listener by which the client's reads, and nothing else, tell how the server is doing. */
export function judgeServerByReads(connection: Connection) {
  let silence: ReturnType<typeof setTimeout> | undefined;

  function settle(serverAnswers: boolean) {
    clearTimeout(silence);
    silence = undefined;
    connection.setState({ serverAnswers, isSlow: false });
  }

  return (reply: Promise<unknown>) => {
    silence ??= setTimeout(() => connection.setState({ isSlow: true }), slowAfterMs);

    reply.then(
      () => settle(true),
      (error: unknown) => settle(!(error instanceof UnreachableError)),
    );
  };
}

export function createQueryClient() {
  return new QueryClient({
    // The client does the retrying. A request is tried even when the phone reports no network,
    // so that it fails at once and the screen can say so.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: freshForMs },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refreshes what is on screen when the app returns, or when the network or the server may have. */
export function watchConnection(
  connection: Connection,
  network: Network,
  queries: QueryClient,
  api: Client,
) {
  const stopWatching = network.watch((hasNetwork) => connection.setState({ hasNetwork }));

  const isBehind = () => connection.getState().hasNetwork && !connection.getState().serverAnswers;

  async function sync() {
    await queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });

    // A screen with nothing to refresh would never learn that the server is back. Any small read tells.
    if (isBehind()) await api.getChannels().catch(() => undefined);
  }

  const stopTrying = keepTrying(network, { sync, isBehind });

  return () => {
    stopWatching();
    stopTrying();
  };
}

/** Wi-Fi that leads nowhere counts as offline too. */
export function useIsOffline() {
  return useStore(useServices().connection, (state) => !state.hasNetwork || !state.serverAnswers);
}

/** Also while the server is merely slow, which is no reason to stop anyone from saving their work. */
export function useShowsSavedContent() {
  const isSlow = useStore(useServices().connection, (state) => state.isSlow);

  return useIsOffline() || isSlow;
}

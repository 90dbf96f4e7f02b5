import { ReplyMismatchError, UnreachableError, type Client } from '@parish/client';
import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Network } from '../device/device';
import { startBackgroundSync } from './background-sync';
import { isTemporary } from './failures';
import { useServices } from './use-services';

interface ConnectionState {
  hasNetwork: boolean;
  serverAnswers: boolean;
  isSlow: boolean;
  /** An open screen shows a saved reply, because the server's latest could not be read. */
  hasMismatch: boolean;
  /** An open screen shows a saved reply, because the server failed to send its latest. */
  hasFailedRefresh: boolean;
}

type Connection = StoreApi<ConnectionState>;

const freshForMs = 60_000;
const slowAfterMs = 3_000;

export function createConnection(): Connection {
  return createStore<ConnectionState>(() => ({
    hasNetwork: true,
    serverAnswers: true,
    isSlow: false,
    hasMismatch: false,
    hasFailedRefresh: false,
  }));
}

/** Returns a listener for the client's reads, which alone decide whether the server is reachable. */
export function trackReachability(connection: Connection) {
  let slowTimer: ReturnType<typeof setTimeout> | undefined;

  function settle(serverAnswers: boolean) {
    clearTimeout(slowTimer);
    slowTimer = undefined;
    connection.setState({ serverAnswers, isSlow: false });
  }

  return (reply: Promise<unknown>) => {
    slowTimer ??= setTimeout(() => connection.setState({ isSlow: true }), slowAfterMs);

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

  const cache = queries.getQueryCache();
  // The cache also notifies during a render. `batchCalls` puts the update off until after it.
  const stopWatchingQueries = cache.subscribe(
    notifyManager.batchCalls(() =>
      connection.setState({
        hasMismatch: cache.getAll().some(isShownDespiteMismatch),
        hasFailedRefresh: cache.getAll().some(isShownDespiteFailure),
      }),
    ),
  );

  const hasNetwork = () => connection.getState().hasNetwork;
  const isUnanswered = () => hasNetwork() && !connection.getState().serverAnswers;
  const isBehind = () => isUnanswered() || (hasNetwork() && cache.getAll().some(needsRetry));

  async function sync() {
    await queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });

    // With nothing to refresh, no read would show that the server is back, so make a small one.
    if (isUnanswered()) await api.getChannels().catch(() => undefined);
  }

  const stopSyncing = startBackgroundSync(network, { sync, isBehind });

  return () => {
    stopWatching();
    stopWatchingQueries();
    stopSyncing();
  };
}

function isShownDespiteMismatch(query: Query) {
  const { error, data } = query.state;

  return error instanceof ReplyMismatchError && data !== undefined && query.isActive();
}

function isShownDespiteFailure(query: Query) {
  return needsRetry(query) && query.state.data !== undefined;
}

function needsRetry(query: Query) {
  return isTemporary(query.state.error) && query.isActive();
}

export function useHasMismatch() {
  return useStore(useServices().connection, (state) => state.hasMismatch);
}

/** Also true when the phone has a network but the server does not answer. */
export function useIsOffline() {
  return useStore(useServices().connection, (state) => !state.hasNetwork || !state.serverAnswers);
}

/** Unlike `useIsOffline`, which disables saving, this is also true while the server is slow or failing. */
export function useShowsSavedContent() {
  const { connection } = useServices();
  const isBehind = useStore(connection, (state) => state.isSlow || state.hasFailedRefresh);

  return useIsOffline() || isBehind;
}

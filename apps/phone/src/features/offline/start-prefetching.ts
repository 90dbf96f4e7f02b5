import { startBackgroundSync } from '../../data/background-sync';
import { isTemporary } from '../../data/failures';
import type { Services } from '../../services';
import { prefetch } from './prefetch';

// Lets the screen render and send its own requests first, and debounces a burst of changes.
const debounceMs = 1_000;

/**
 * Prefetches at launch, when the app or the network returns, at midnight, and when the favorites or
 * the language change. Returns a stop function.
 */
export function startPrefetching(services: Services) {
  const { device, queryClient, currentTime, favorites, i18n } = services;
  const stopping = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isBehind = false;

  function schedule() {
    clearTimeout(timer);
    timer = setTimeout(() => void runWhenQuiet(), debounceMs);
  }

  async function runWhenQuiet() {
    if (isRunning || queryClient.isFetching() > 0) return schedule();

    isRunning = true;
    isBehind = false;
    try {
      await prefetch(services, stopping.signal);
    } catch (error) {
      isBehind = isTemporary(error);
      if (!isBehind) device.reportError(error);
    }
    isRunning = false;
  }

  i18n.on('languageChanged', schedule);
  const stops = [
    () => i18n.off('languageChanged', schedule),
    startBackgroundSync(device.network, { sync: schedule, isBehind: () => isBehind }),
    currentTime.subscribe((now, before) => {
      if (now.today !== before.today) schedule();
    }),
    favorites.store.subscribe((now, before) => {
      if (now.parishes !== before.parishes) schedule();
    }),
  ];

  return () => {
    for (const stop of stops) stop();
    clearTimeout(timer);
    stopping.abort();
  };
}

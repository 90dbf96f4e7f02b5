import { isTemporary } from '../../data/failures';
import { keepTrying } from '../../data/keep-trying';
import type { Services } from '../../services';
import { topUp } from './top-up';

// Lets a screen draw and ask first, and gathers a burst of changes into one round.
const pauseMs = 1_000;

/**
 * Tops up at launch, when the app or the network returns, at midnight, and when the favorites or the
 * language change. Returns the way to stop.
 */
export function keepToppedUp(services: Services) {
  const { device, queryClient, present, favorites, i18n } = services;
  const stopping = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isBehind = false;

  function schedule() {
    clearTimeout(timer);
    timer = setTimeout(() => void runWhenQuiet(), pauseMs);
  }

  async function runWhenQuiet() {
    if (isRunning || queryClient.isFetching() > 0) return schedule();

    isRunning = true;
    isBehind = false;
    try {
      await topUp(services, stopping.signal);
    } catch (error) {
      isBehind = isTemporary(error);
      if (!isBehind) device.reportError(error);
    }
    isRunning = false;
  }

  i18n.on('languageChanged', schedule);
  const stops = [
    () => i18n.off('languageChanged', schedule),
    keepTrying(device.network, { sync: schedule, isBehind: () => isBehind }),
    present.subscribe((now, before) => {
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

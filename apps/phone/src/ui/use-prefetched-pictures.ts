import type { Picture } from '@parish/contract';
import { useEffect, useEffectEvent } from 'react';
import { startBackgroundSync } from '../data/background-sync';
import { useServices } from '../data/use-services';
import { coverShape, usePictureUrl } from './picture';

interface Pictures {
  cropped: Picture[];
  whole?: Picture[];
  /** Pictures to zoom into. They are the largest, so they go last. */
  fullSize?: Picture[];
}

/**
 * Downloads pictures that run edge to edge, so that even unseen ones show without a signal.
 * They go one at a time, to leave bandwidth for the screen.
 */
export function usePrefetchedPictures(
  { cropped, whole = [], fullSize = [] }: Pictures,
  onAllKept?: () => void,
) {
  const { device } = useServices();
  const croppedUrlOf = usePictureUrl({ edgeToEdge: true, aspectRatio: coverShape });
  const wholeUrlOf = usePictureUrl({ edgeToEdge: true });
  const fullSizeUrlOf = usePictureUrl({ fullSize: true });
  const urls = [
    ...new Set([
      ...cropped.map(croppedUrlOf),
      ...whole.map(wholeUrlOf),
      ...fullSize.map(fullSizeUrlOf),
    ]),
  ];

  // The list is new at each render. As a string, it changes only when the pictures do.
  const wanted = urls.join();

  const keepAll = useEffectEvent(async (signal: AbortSignal) => {
    const arrivals = [];

    for (const url of urls) {
      arrivals.push(await device.prefetchPicture(url));
      if (signal.aborted) return false;
    }

    const hasAll = arrivals.every(Boolean);
    if (hasAll) onAllKept?.();

    return hasAll;
  });

  useEffect(() => {
    const downloads = new AbortController();
    let progress: 'behind' | 'downloading' | 'kept' = 'behind';

    const stopSyncing = startBackgroundSync(device.network, {
      async sync() {
        if (progress !== 'behind') return;

        progress = 'downloading';
        progress = (await keepAll(downloads.signal)) ? 'kept' : 'behind';
      },
      isBehind: () => progress === 'behind',
    });

    return () => {
      stopSyncing();
      downloads.abort();
    };
  }, [device, wanted]);
}

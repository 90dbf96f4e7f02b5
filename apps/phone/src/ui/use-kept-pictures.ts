import type { Picture } from '@parish/contract';
import { useEffect, useEffectEvent } from 'react';
import { keepTrying } from '../data/keep-trying';
import { useServices } from '../data/use-services';
import { usePictureUrl } from './picture';

/**
 * Downloads pictures that run edge to edge, so that they show without a signal though never seen.
 * One goes at a time, which leaves a weak signal to the screen.
 */
export function useKeptPictures(pictures: Picture[], onAllKept?: () => void) {
  const { device } = useServices();
  const urlOf = usePictureUrl({ edgeToEdge: true });
  const urls = [...new Set(pictures.map(urlOf))];

  // The list is new at each render. As a string, it changes only when the pictures do.
  const wanted = urls.join();

  const keepAll = useEffectEvent(async () => {
    const arrivals = [];
    for (const url of urls) arrivals.push(await device.keepPicture(url));

    const hasAll = arrivals.every(Boolean);
    if (hasAll) onAllKept?.();

    return hasAll;
  });

  useEffect(() => {
    let isBehind = true;

    return keepTrying(device.network, {
      async sync() {
        if (!isBehind) return;

        // No second round starts while this one is under way.
        isBehind = false;
        isBehind = !(await keepAll());
      },
      isBehind: () => isBehind,
    });
  }, [device, wanted]);
}

import type { Bulletin } from '@parish/contract';
import { useEffect, useEffectEvent } from 'react';
import { keepTrying } from '../../data/keep-trying';
import { useServices } from '../../data/use-services';
import { usePictureUrl } from '../../ui/picture';

/** Downloads all of an open edition's pictures, also those that have not been scrolled to. */
export function useKeptPictures(bulletin: Bulletin, onAllKept: () => void) {
  const { device } = useServices();
  const urlOf = usePictureUrl({ edgeToEdge: true });

  const keepAll = useEffectEvent(async ({ cover, blocks }: Bulletin) => {
    const pictures = [cover, ...blocks].flatMap((part) => part?.picture ?? []);
    const arrivals = await Promise.all(pictures.map((each) => device.keepPicture(urlOf(each))));
    const hasAll = arrivals.every(Boolean);
    if (hasAll) onAllKept();

    return hasAll;
  });

  useEffect(() => {
    let hasAll = false;

    return keepTrying(device.network, {
      async sync() {
        if (!hasAll) hasAll = await keepAll(bulletin);
      },
      isBehind: () => !hasAll,
    });
  }, [device, bulletin]);
}

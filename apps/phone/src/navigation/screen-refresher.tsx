import { millisecondsInMinute } from '@parish/contract';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../data/use-services';

const minutesBetweenRefreshes = { onNavigation: 1, whileOpen: 5 };

/**
 * Renders nothing. Refreshes the open screens when one comes into view, and while the app stays
 * open. The tabs stay mounted, so nothing else would make them ask again.
 */
export function ScreenRefresher() {
  const { device, currentTime, queryClient } = useServices();
  const pathname = usePathname();
  const refreshedAt = useRef(device.clock.now().getTime());

  const refreshAfter = useEffectEvent((minutes: number) => {
    const now = device.clock.now().getTime();
    // The phone's clock may have been set back since.
    if (Math.abs(now - refreshedAt.current) < minutes * millisecondsInMinute) return;

    refreshedAt.current = now;
    void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  });

  useEffect(() => refreshAfter(minutesBetweenRefreshes.onNavigation), [pathname]);

  useEffect(
    () => currentTime.subscribe(() => refreshAfter(minutesBetweenRefreshes.whileOpen)),
    [currentTime],
  );

  return null;
}

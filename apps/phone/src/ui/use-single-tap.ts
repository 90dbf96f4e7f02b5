import { useRef } from 'react';
import { useServices } from '../data/use-services';

const doubleTapMs = 750;

/** Ignores the second half of a double tap, for a button that turns into its opposite. */
export function useSingleTap(onPress: () => void) {
  const { clock } = useServices().device;
  const pressedAt = useRef(0);

  return () => {
    const now = clock.now().getTime();
    // The phone's clock may have been set back since.
    if (Math.abs(now - pressedAt.current) < doubleTapMs) return;

    pressedAt.current = now;
    onPress();
  };
}

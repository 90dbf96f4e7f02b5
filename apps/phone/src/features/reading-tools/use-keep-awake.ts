import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../data/use-services';

/** Keeps the screen lit until it is left, since nobody taps while praying or listening. */
export function useKeepAwake() {
  const { device } = useServices();

  useFocusEffect(useCallback(() => device.keepAwake(), [device]));
}

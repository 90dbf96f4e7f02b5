import { dateInZone } from '@parish/presentation';
import { AppState } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Device } from '../device/device';
import { useServices } from './use-services';

type Present = StoreApi<{ now: Date; today: string }>;

const minuteMs = 60_000;

function readPresent({ clock, locale }: Device) {
  const now = clock.now();

  return { now, today: dateInZone(now, locale.timeZone()) };
}

export function createPresent(device: Device): Present {
  return createStore(() => readPresent(device));
}

/** Updates the time at the start of each minute, and on return from the background. */
export function keepPresent(present: Present, device: Device) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick() {
    present.setState(readPresent(device));

    clearTimeout(timer);
    timer = setTimeout(tick, minuteMs - (device.clock.now().getTime() % minuteMs));
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') tick();
  });
  tick();

  return () => {
    appState.remove();
    clearTimeout(timer);
  };
}

export function useToday() {
  return useStore(useServices().present, (present) => present.today);
}

export function useNow() {
  return useStore(useServices().present, (present) => present.now);
}

import { dateInZone } from '@parish/presentation';
import { AppState } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Device } from '../device/device';
import { useServices } from './use-services';

type CurrentTime = StoreApi<{ now: Date; today: string }>;

const minuteMs = 60_000;

function readCurrentTime({ clock, locale }: Device) {
  const now = clock.now();

  return { now, today: dateInZone(now, locale.timeZone()) };
}

export function createCurrentTime(device: Device): CurrentTime {
  return createStore(() => readCurrentTime(device));
}

/** Updates the time at the start of each minute, and on return from the background. */
export function startTicking(currentTime: CurrentTime, device: Device) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick() {
    currentTime.setState(readCurrentTime(device));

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
  return useStore(useServices().currentTime, (time) => time.today);
}

export function useNow() {
  return useStore(useServices().currentTime, (time) => time.now);
}

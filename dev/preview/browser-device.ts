import type { Device, PositionResult } from '@parish/phone/src/device/device';
import { createStandInDevice } from '@parish/stand-ins/device/stand-in-device';
import { alert } from './alert';
import { openLocalStore } from './local-store';
import { pickPhoto } from './pick-photo';
import { DatePicker, TimePicker } from './pickers';
import { createBrowserPush } from './push';
import { createBrowserReminders } from './reminders';
import { toast } from './toast';

/** The stand-in device, with browser versions of its dialogs, pickers and storage. */
export function createBrowserDevice(apiUrl: string): Device {
  const standIn = createStandInDevice({
    apiUrl,
    fetch,
    now: new Date(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    languageTags: [...navigator.languages],
  });

  window.addEventListener('online', () => standIn.network.setConnected(true));
  window.addEventListener('offline', () => standIn.network.setConnected(false));

  return {
    ...standIn,
    clock: { now: () => new Date() },
    storage: openLocalStore('storage'),
    cache: openLocalStore('cache'),
    keychain: openLocalStore('keychain'),
    location: { currentPosition: askForPosition },
    addToCalendar: ({ title, start, location }) =>
      tell('A phone opens its calendar', [title, start.toLocaleString(), location].join('\n')),
    share: ({ message }) => tell('A phone opens its share sheet', message),
    links: {
      open: (url) => tell('A phone opens this link', url),
      openDirections: (address) => tell('A phone opens its maps', address),
      openSettings: () => tell('A phone opens its Settings', 'Notifications'),
    },
    push: createBrowserPush(standIn.push),
    reminders: createBrowserReminders((payload) => standIn.push.tap(payload)),
    pickPhoto,
    toast,
    alert,
    DatePicker,
    TimePicker,
  };
}

async function tell(title: string, message: string) {
  await alert({ title, message, buttons: [{ label: 'Close', value: 'close' }] });
}

/** Offers a place among the sample parishes, wherever the developer happens to be. */
async function askForPosition(): Promise<PositionResult> {
  const position = { lat: 39.799, lng: -89.644 };
  const answer = await alert<PositionResult>({
    title: 'A phone asks for your location',
    buttons: [
      { label: 'Deny', value: { status: 'denied' } },
      { label: 'No fix', value: { status: 'unavailable' } },
      { label: 'Springfield, IL', value: { status: 'found', position } },
    ],
  });

  return answer ?? { status: 'denied' };
}

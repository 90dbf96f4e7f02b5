import { calendarDay } from '@parish/liturgy/calendar';
import type { CalendarSource } from '@parish/phone/src/device/calendar-source';
import type { CalendarEntry, Device, Haptic } from '@parish/phone/src/device/device';
import { createStandInAlerts } from './alerts';
import { createStandInBackgroundTask } from './background-task';
import { createStandInClock } from './clock';
import { createStandInLocale } from './locale';
import { createStandInLocation } from './location';
import { createMemoryStore } from './memory-store';
import { createStandInNetwork } from './network';
import { StandInDatePicker, StandInTimePicker } from './pickers';
import { createStandInPhotos, createStandInPictureCache } from './pictures';
import { createStandInPush } from './push';
import { createStandInReminders } from './reminders';
import { createStandInSpeech } from './speech';

interface StandInSettings {
  apiUrl: string;
  fetch: typeof fetch;
  now: Date | string;
  timeZone: string;
  languageTags: string[];
  calendarSource?: CalendarSource;
}

/** A phone in memory. It can be steered from outside, and it records what the app asks of it. */
export function createStandInDevice({
  apiUrl,
  fetch,
  now,
  timeZone,
  languageTags,
  calendarSource = { day: calendarDay },
}: StandInSettings) {
  const clock = createStandInClock(now);
  const network = createStandInNetwork();
  const { alerts, alert } = createStandInAlerts();
  const calendarEntries: CalendarEntry[] = [];
  const shares: { title: string; message: string }[] = [];
  const toasts: string[] = [];
  const openedLinks: string[] = [];
  const directions: string[] = [];
  const haptics: Haptic[] = [];
  const reportedErrors: unknown[] = [];
  let awakeHolds = 0;

  const fetchIfConnected: typeof fetch = (input, init) =>
    network.isConnected()
      ? fetch(input, init)
      : Promise.reject(new TypeError('Network request failed'));
  const photos = createStandInPhotos();
  const pictureCache = createStandInPictureCache(fetchIfConnected);

  const device = {
    apiUrl,
    fetch: fetchIfConnected,
    clock,
    locale: createStandInLocale(languageTags, timeZone),
    network,
    storage: createMemoryStore(),
    cache: createMemoryStore(),
    keychain: createMemoryStore(),
    calendarSource,
    location: createStandInLocation(),
    addToCalendar: recordIn(calendarEntries),
    share: recordIn(shares),
    pickPhoto: photos.pick,
    prefetchPicture: pictureCache.keep,
    toast: (message) => void toasts.push(message),
    alert,
    links: {
      open: recordIn(openedLinks),
      openDirections: recordIn(directions),
      openSettings: () => recordIn(openedLinks)('app-settings:'),
    },
    push: createStandInPush(`ExponentPushToken[${crypto.randomUUID()}]`),
    reminders: createStandInReminders(clock),
    backgroundTask: createStandInBackgroundTask(),
    newId: () => crypto.randomUUID(),
    speech: createStandInSpeech(),
    haptic: (kind) => void haptics.push(kind),
    keepAwake() {
      awakeHolds += 1;

      return () => {
        awakeHolds -= 1;
      };
    },
    reportError: (error) => void reportedErrors.push(error),
    DatePicker: StandInDatePicker,
    TimePicker: StandInTimePicker,
  } satisfies Device;

  return {
    ...device,
    alerts,
    calendarEntries,
    shares,
    photos,
    keptPictures: pictureCache.kept,
    toasts,
    openedLinks,
    directions,
    haptics,
    reportedErrors,
    isKeptAwake: () => awakeHolds > 0,
  };
}

function recordIn<Entry>(record: Entry[]) {
  return (entry: Entry) => {
    record.push(entry);
    return Promise.resolve();
  };
}

import { calendarDay } from '@parish/liturgy/calendar';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import type { Device } from '../device';
import { addToCalendar } from './add-to-calendar';
import { alert } from './alert';
import { AndroidDatePicker } from './android-date-picker';
import { AndroidTimePicker } from './android-time-picker';
import { backgroundTask } from './background-task';
import { reportError } from './crash-reports';
import { nativeFetch } from './fetch';
import { haptic } from './haptics';
import { IosDatePicker } from './ios-date-picker';
import { IosTimePicker } from './ios-time-picker';
import { keepAwake } from './keep-awake';
import { keychain } from './keychain';
import { links } from './links';
import { locale } from './locale';
import { currentPosition } from './location';
import { network } from './network';
import { pickPhoto } from './pick-photo';
import { createPushGateway } from './push';
import { reminders } from './reminders';
import { share } from './share';
import { createSpeech } from './speech';
import { openStore } from './store';
import { toast } from './toast';

export function createNativeDevice(apiUrl: string): Device {
  return {
    apiUrl,
    fetch: nativeFetch,
    clock: { now: () => new Date() },
    locale,
    network,
    storage: openStore('storage'),
    cache: openStore('cache'),
    keychain,
    calendarSource: { day: calendarDay },
    location: { currentPosition },
    addToCalendar,
    share,
    pickPhoto,
    prefetchPicture: (url) => Image.prefetch(url, 'disk'),
    toast,
    alert,
    links,
    push: createPushGateway(),
    reminders,
    backgroundTask,
    newId: randomUUID,
    speech: createSpeech(),
    haptic,
    keepAwake,
    reportError,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}

import type { User } from '@parish/contract';
import {
  createConnection,
  createQueryClient,
  trackReachability,
  watchConnection,
} from './data/connection';
import { tellOfDamage } from './data/damaged-values';
import { survivingFullDisk } from './data/full-disk';
import { keepTrying } from './data/keep-trying';
import { createPresent, keepPresent } from './data/present';
import { forgetPrivateQueries } from './data/private-data';
import type { Device } from './device/device';
import { createSession } from './features/account/session';
import { createSyncedFavorites } from './features/favorites/synced-favorites';
import { createReadMarks } from './features/messages/read-marks';
import { keepToppedUp } from './features/offline/keep-topped-up';
import { createStars } from './features/prayers/stars';
import { keepAccountLanguage } from './features/preferences/account-language';
import { keepLanguage } from './features/preferences/keep-language';
import { createPreferences } from './features/preferences/preferences-store';
import { createPushPermission } from './features/push/push-permission';
import { keepReminders } from './features/reminders/keep-reminders';
import { createReminderChoices } from './features/reminders/reminder-choices';
import { createGuestWishes } from './features/sign-in/guest-wishes';
import { appLanguage } from './i18n/app-language';
import { createI18n } from './i18n/create-i18n';
import { wordError } from './i18n/use-error-message';

export type Services = ReturnType<typeof createServices>;

/** Builds what lives as long as the app does. Screens reach it through `useServices`. */
export function createServices(phone: Device) {
  const device = survivingFullDisk(phone, (): void =>
    phone.toast(i18n.t('errors.diskFull'), 'error'),
  );
  const connection = createConnection();
  const queryClient = createQueryClient();
  const preferences = createPreferences(device.storage);
  const language = appLanguage(preferences.getState().language, device.locale.languageTags());
  const i18n = createI18n(language);

  const session = createSession(device, {
    onRead: trackReachability(connection),
    onEnded: forgetPrivateData,
    onExpired: () => device.toast(i18n.t('errors.refusals.signed_out'), 'error'),
  });

  const account = {
    api: session.api,
    isSignedIn: session.isSignedIn,
    onRefused: (error: unknown) => device.toast(wordError(i18n.t, error), 'error'),
  };

  const favorites = createSyncedFavorites(device.storage, {
    ...account,
    onGroupsLeft: () => void queryClient.invalidateQueries({ queryKey: ['me'] }),
  });

  const stars = createStars(device.storage, account);
  const readMarks = createReadMarks(device, session.api, queryClient);

  function forgetPrivateData(user: User | null): void {
    forgetPrivateQueries(queryClient, device.cache);
    favorites.leaveAccount(user);
    stars.leaveAccount(user);
    readMarks.leaveAccount(user);
    device.push.clearTray();
  }

  session.endIfHalfSaved();

  return {
    device,
    connection,
    api: session.api,
    queryClient,
    i18n,
    session,
    present: createPresent(device),
    preferences,
    pushPermission: createPushPermission(device),
    reminderChoices: createReminderChoices(device.storage),
    favorites,
    stars,
    readMarks,
    guestWishes: createGuestWishes(),
  };
}

/** Starts the work that goes on behind the screens, and returns the way to stop it. */
export function startServices(services: Services) {
  const { device, connection, queryClient, present, session, favorites, readMarks } = services;

  tellOfDamage(device, services.i18n.t('errors.damagedValue'));

  const stops = [
    keepPresent(present, device),
    keepLanguage(services.i18n, services.preferences, device.locale),
    keepAccountLanguage(services.i18n, session, device.network),
    watchConnection(connection, device.network, queryClient, services.api),
    keepToppedUp(services),
    keepReminders(services),
    keepTrying(device.network, session),
    keepTrying(device.network, favorites),
    keepTrying(device.network, services.stars),
    keepTrying(device.network, readMarks),
  ];

  return () => {
    for (const stop of stops) stop();
  };
}

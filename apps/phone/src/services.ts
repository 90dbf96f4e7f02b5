import type { User } from '@parish/contract';
import { startBackgroundSync } from './data/background-sync';
import {
  createConnection,
  createQueryClient,
  trackReachability,
  watchConnection,
} from './data/connection';
import { createCurrentTime, startTicking } from './data/current-time';
import { reportDamagedValues } from './data/damaged-values';
import { forgetPrivateQueries, forgetUnsentWork } from './data/private-data';
import { withSafeWrites } from './data/safe-writes';
import { removeReplies } from './data/saved-replies';
import type { Device } from './device/device';
import { createSession } from './features/account/session';
import { createSyncedFavorites } from './features/favorites/synced-favorites';
import { createPlaces } from './features/guided/places';
import { createReadMarks } from './features/messages/read-marks';
import { startPrefetching } from './features/offline/start-prefetching';
import { createBegunNovenas } from './features/prayers/begun-novenas';
import { createStars } from './features/prayers/stars';
import { createPreferences } from './features/preferences/preferences-store';
import { syncAccountLanguage } from './features/preferences/sync-account-language';
import { syncAppLanguage } from './features/preferences/sync-app-language';
import { createPushPermission } from './features/push/push-permission';
import { createReminderChoices, noReminders } from './features/reminders/reminder-choices';
import { syncReminders } from './features/reminders/sync-reminders';
import { createGuestIntent } from './features/sign-in/guest-intent';
import { appLanguage } from './i18n/app-language';
import { createI18n } from './i18n/create-i18n';
import { describeError } from './i18n/use-error-message';

export type Services = ReturnType<typeof createServices>;

/** Builds what lives as long as the app does. Screens reach it through `useServices`. */
export function createServices(phone: Device) {
  const device = withSafeWrites(phone, (): void => phone.toast(i18n.t('errors.diskFull'), 'error'));
  const connection = createConnection();
  const queryClient = createQueryClient();
  const preferences = createPreferences(device.storage);
  const language = appLanguage(preferences.getState().language, device.locale.languageTags());
  const i18n = createI18n(language);

  const session = createSession(device, {
    onRead: trackReachability(connection),
    onEnded: forgetPrivateData,
    onExpired: () => device.toast(i18n.t('errors.refusals.signed_out'), 'error'),
    onDeleted: finishDeletion,
  });

  const account = {
    api: session.api,
    isSignedIn: session.isSignedIn,
    onRefused: (error: unknown) => device.toast(describeError(i18n.t, error), 'error'),
  };

  const favorites = createSyncedFavorites(device.storage, {
    ...account,
    onGroupsLeft: () => void queryClient.invalidateQueries({ queryKey: ['me'] }),
  });

  const stars = createStars(device.storage, account);
  const readMarks = createReadMarks(device, session.api, queryClient);
  const reminderChoices = createReminderChoices(device.storage);
  const novenas = createBegunNovenas(device.storage);

  function forgetPrivateData(user: User | null): void {
    forgetPrivateQueries(queryClient, device.cache);
    favorites.leaveAccount(user);
    stars.leaveAccount(user);
    readMarks.leaveAccount(user);
    device.push.clearTray();
  }

  /** Clears what outlasts a session. Even public replies show which parishes someone followed. */
  function finishDeletion(): void {
    reminderChoices.setState(noReminders);
    novenas.clear();
    forgetUnsentWork(device.storage);
    removeReplies(device.cache, device.cache.keys());

    device.toast(i18n.t('profile.delete.done'), 'done');
  }

  session.endIfHalfSaved();

  return {
    device,
    connection,
    api: session.api,
    queryClient,
    i18n,
    session,
    currentTime: createCurrentTime(device),
    preferences,
    pushPermission: createPushPermission(device),
    reminderChoices,
    favorites,
    stars,
    novenas,
    prayerPlaces: createPlaces(device.storage),
    readMarks,
    guestIntent: createGuestIntent(),
  };
}

/** Starts the background work, and returns a stop function. */
export function startServices(services: Services) {
  const { device, connection, queryClient, currentTime, session, favorites, readMarks } = services;

  reportDamagedValues(device, services.i18n.t('errors.damagedValue'));

  const stops = [
    startTicking(currentTime, device),
    syncAppLanguage(services.i18n, services.preferences, device.locale),
    syncAccountLanguage(services.i18n, session, device.network),
    watchConnection(connection, device.network, queryClient, services.api),
    startPrefetching(services),
    syncReminders(services),
    startBackgroundSync(device.network, session),
    startBackgroundSync(device.network, favorites),
    startBackgroundSync(device.network, services.stars),
    startBackgroundSync(device.network, readMarks),
  ];

  return () => {
    for (const stop of stops) stop();
  };
}

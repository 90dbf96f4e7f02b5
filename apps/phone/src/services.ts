import { createConnection, createQueryClient, watchConnection } from './data/connection';
import { keepTrying } from './data/keep-trying';
import { createPresent, keepPresent } from './data/present';
import { forgetPrivateQueries } from './data/private-data';
import type { Device } from './device/device';
import { createSession } from './features/account/session';
import { createSyncedFavorites } from './features/favorites/synced-favorites';
import { createReadMarks } from './features/messages/read-marks';
import { createPreferences } from './features/preferences/preferences-store';
import { createPushPermission } from './features/push/push-permission';
import { createGuestWishes } from './features/sign-in/guest-wishes';
import { createI18n } from './i18n/create-i18n';
import { wordError } from './i18n/use-error-message';

export type Services = ReturnType<typeof createServices>;

/** Builds what lives as long as the app does. Screens reach it through `useServices`. */
export function createServices(device: Device) {
  const connection = createConnection();
  const queryClient = createQueryClient(connection);
  const i18n = createI18n();

  const session = createSession(device, {
    onEnded: forgetPrivateData,
    onExpired: () => device.toast(i18n.t('errors.refusals.signed_out'), 'error'),
  });

  const favorites = createSyncedFavorites(device.storage, {
    api: session.api,
    isSignedIn: session.isSignedIn,
    onRefused: (error) => device.toast(wordError(i18n.t, error), 'error'),
    onGroupsLeft: () => void queryClient.invalidateQueries({ queryKey: ['me'] }),
  });

  const readMarks = createReadMarks(device, session.api, queryClient);

  function forgetPrivateData(): void {
    forgetPrivateQueries(queryClient, device.cache);
    favorites.clear();
    readMarks.clear();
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
    preferences: createPreferences(device.storage),
    pushPermission: createPushPermission(device),
    favorites,
    readMarks,
    guestWishes: createGuestWishes(),
  };
}

/** Starts the work that goes on behind the screens, and returns the way to stop it. */
export function startServices(services: Services) {
  const { device, connection, queryClient, present, session, favorites, readMarks } = services;

  const stops = [
    keepPresent(present, device),
    watchConnection(connection, device.network, queryClient),
    keepTrying(device.network, session),
    keepTrying(device.network, favorites),
    keepTrying(device.network, readMarks),
  ];

  return () => {
    for (const stop of stops) stop();
  };
}

import {
  createTokenStore,
  createUserStore,
} from '@parish/phone/src/features/account/saved-session';
import { createFavorites } from '@parish/phone/src/features/favorites/favorites-store';
import { createPreferences } from '@parish/phone/src/features/preferences/preferences-store';
import { createStandInDevice } from '@parish/stand-ins/device/stand-in-device';
import { server } from './server';

/** A fresh install in Chicago. Its clock stands at the server's: Thursday 7 January 2027, 9:00. */
export function newPhone(settings: Partial<Parameters<typeof createStandInDevice>[0]> = {}) {
  let lostPath: string | undefined;

  const device = createStandInDevice({
    apiUrl: server.url,
    fetch: (request, init) =>
      lostPath && request.url.startsWith(server.url + lostPath)
        ? Promise.reject(new TypeError('Network request failed'))
        : globalThis.nodeFetch(request, init),
    now: server.clock.now(),
    timeZone: 'America/Chicago',
    languageTags: ['en-US'],
    ...settings,
  });

  return {
    ...device,

    /** The phone keeps its signal, unlike in airplane mode. */
    setServerReachable(reachable: boolean) {
      lostPath = reachable ? undefined : '/';
    },

    loseRequestsTo(path: string) {
      lostPath = path;
    },
  };
}

/** The phone of a guest who is past the welcome. Of its favorites, the last is the one shown. */
export function guestsPhone({ favorites = [], ...settings } = {}) {
  const device = newPhone(settings);

  createPreferences(device.storage).setState({ welcomed: true });
  for (const parish of favorites) createFavorites(device.storage).add(parish);

  return device;
}

/**
 * A phone on which someone from `given` signed in earlier, holding their account as it stands now.
 * Any `favorites` are added to the account first.
 */
export async function signedInPhone(user, { favorites = [], ...settings } = {}) {
  for (const parish of favorites) await user.api.addFavorite(parish.id);

  const { parishes } = await user.api.listFavorites();
  const device = guestsPhone({ favorites: parishes, ...settings });

  createTokenStore(device).set({ current: user.token });
  createUserStore(device.storage).setState({ user: await user.api.getMe() });

  return device;
}

import { createClient } from '@parish/client';
import { createConnection, createQueryClient, watchConnection } from './data/connection';
import { createPresent, keepPresent } from './data/present';
import type { Device } from './device/device';
import { createFavorites } from './features/favorites/favorites-store';
import { createPreferences } from './features/preferences/preferences-store';
import { createI18n } from './i18n/create-i18n';

export type Services = ReturnType<typeof createServices>;

/** Builds what lives as long as the app does. Screens reach it through `useServices`. */
export function createServices(device: Device) {
  const connection = createConnection();

  return {
    device,
    connection,
    api: createClient({ baseUrl: device.apiUrl, fetch: device.fetch }),
    queryClient: createQueryClient(connection),
    i18n: createI18n(),
    present: createPresent(device),
    preferences: createPreferences(device.storage),
    favorites: createFavorites(device.storage),
  };
}

/** Starts the work that goes on behind the screens, and returns the way to stop it. */
export function startServices({ device, connection, queryClient, present }: Services) {
  const stops = [
    keepPresent(present, device),
    watchConnection(connection, device.network, queryClient),
  ];

  return () => {
    for (const stop of stops) stop();
  };
}

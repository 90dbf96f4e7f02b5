import { createClient } from '@parish/client';
import { conditionalFetch } from '../../data/conditional-fetch';
import { createQueryClient } from '../../data/connection';
import { withSafeWrites } from '../../data/safe-writes';
import type { Device } from '../../device/device';
import { appLanguage } from '../../i18n/app-language';
import { createI18n } from '../../i18n/create-i18n';
import { createFavorites } from '../favorites/favorites-store';
import { createBegunNovenas } from '../prayers/begun-novenas';
import { createPreferences } from '../preferences/preferences-store';
import { createPushPermission } from '../push/push-permission';
import { fetchNeededQueries } from './needed-queries';
import { reconcile } from './reconcile';
import { createReminderChoices } from './reminder-choices';
import type { ReminderServices } from './reminder-services';

/**
 * Brings the reminders up to date while the app is closed. Times are public, so this has no session:
 * it never opens the keychain, which may be locked, and cannot sign anyone out.
 */
export async function refreshWithoutScreens(phone: Device) {
  // There is no screen on which to say that the disk is full.
  const device = withSafeWrites(phone, () => undefined);
  const { language } = createPreferences(device.storage).getState();

  const services: ReminderServices = {
    device,
    api: createClient({ baseUrl: device.apiUrl, fetch: conditionalFetch(device) }),
    queryClient: createQueryClient(),
    i18n: createI18n(appLanguage(language, device.locale.languageTags())),
    favorites: createFavorites(device.storage),
    reminderChoices: createReminderChoices(device.storage),
    novenas: createBegunNovenas(device.storage),
    pushPermission: createPushPermission(device),
  };

  await fetchNeededQueries(services);
  await reconcile(services, { afresh: false });

  services.queryClient.clear();
}

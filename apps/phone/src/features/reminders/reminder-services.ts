import type { Services } from '../../services';

/** What reminders need of the app. All of it can be built with no screen and no session. */
export interface ReminderServices extends Pick<
  Services,
  'device' | 'api' | 'queryClient' | 'i18n' | 'reminderChoices' | 'novenas' | 'pushPermission'
> {
  favorites: Pick<Services['favorites'], 'store' | 'update'>;
}

import { localeOf } from '@parish/presentation';
import { hashKey } from '@tanstack/react-query';
import type { Reminder } from '../../device/reminder-schedule';
import { languageOf } from '../../i18n/app-language';
import { phonesCalendar } from '../liturgy/phones-calendar';
import { readAnnounced, saveAnnounced } from './announced';
import { isWaitingForTimes, loadedMonths } from './needed-times';
import { planReminders } from './plan-reminders';
import type { ReminderServices } from './reminder-services';
import type { Situation } from './situation';

/** Makes the phone's schedule equal to the plan. `afresh` sets even the unchanged reminders again. */
export async function reconcile(services: ReminderServices, { afresh }: { afresh: boolean }) {
  const { device, pushPermission, i18n } = services;
  const { isAllowed } = pushPermission.store.getState();

  const pending = await device.reminders.pending();
  const situation = situationOf(services, pending);
  const planned = isAllowed ? planReminders(situation) : [];
  saveAnnounced(device.cache, situation.announced, planned);

  // One that is overdue is about to show, and could not be set again.
  const standing = afresh
    ? pending.filter(({ at }) => at <= device.clock.now().getTime())
    : pending;
  const asScheduled = new Set(standing.map((reminder) => hashKey([reminder])));
  const newOrChanged = planned.filter((reminder) => !asScheduled.has(hashKey([reminder])));
  const unwanted = pending.filter(({ id }) => !planned.some((reminder) => reminder.id === id));

  // Removing comes first, so that the phone never holds more than one plan's worth.
  await Promise.all(unwanted.map(({ id }) => device.reminders.remove(id)));
  if (newOrChanged.length === 0) return;

  await device.reminders.openChannel(i18n.t('reminders.title'));
  await Promise.all(newOrChanged.map((reminder) => device.reminders.add(reminder)));
}

function situationOf(services: ReminderServices, pending: Reminder[]): Situation {
  const { device, reminderChoices, novenas, favorites, i18n } = services;
  const { parishes, selectedId } = favorites.store.getState();
  const language = languageOf(i18n);
  const choices = reminderChoices.getState();
  const now = device.clock.now();

  return {
    now,
    timeZone: device.locale.timeZone(),
    choices,
    novenas: novenas.store.getState().begun,
    favorites: [
      ...parishes.filter(({ id }) => id === selectedId),
      ...parishes.filter(({ id }) => id !== selectedId),
    ],
    calendar: phonesCalendar(device.calendarSource, language),
    months: loadedMonths(services),
    waitingChoiceIds: choices.events
      .filter((choice) => isWaitingForTimes(services, choice))
      .map(({ id }) => id),
    pending,
    announced: readAnnounced(device.cache, now),
    t: i18n.t,
    language,
    locale: localeOf(language),
  };
}

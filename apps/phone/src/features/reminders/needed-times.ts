import { dateInZone } from '@parish/presentation';
import { monthQuery } from '../events/use-occurrences';
import { leadingParishOf } from '../favorites/use-favorites';
import { monthsToWatch, thisMonthAndNext } from './chosen-occurrences';
import type { EventChoice } from './reminder-choices';
import type { ReminderServices } from './reminder-services';
import type { LoadedMonth } from './situation';
import { currentDateQuery } from './use-occurrences-around';

export function todayOf({ device }: ReminderServices) {
  return dateInZone(device.clock.now(), device.locale.timeZone());
}

/** Undefined for a choice of every time, and until the server has been asked. */
export function currentDateOf(services: ReminderServices, { parish, eventId, date }: EventChoice) {
  if (date === null) return undefined;

  const { queryKey } = currentDateQuery(services, parish.id, eventId, date);

  return services.queryClient.getQueryData(queryKey)?.date;
}

function monthsOfChoice(services: ReminderServices, choice: EventChoice) {
  const months = monthsToWatch(todayOf(services), choice.date, currentDateOf(services, choice));

  return months.map((month) => ({ parishId: choice.parish.id, month }));
}

function monthsOfHolyDays(services: ReminderServices) {
  const parish = leadingParishOf(services.favorites.store.getState());
  if (!parish || !services.reminderChoices.getState().holyDays) return [];

  return thisMonthAndNext(todayOf(services)).map((month) => ({ parishId: parish.id, month }));
}

/** The parishes' months that the reminders are planned from, each once. */
export function neededMonths(services: ReminderServices) {
  const needed = [
    ...services.reminderChoices.getState().events.flatMap((each) => monthsOfChoice(services, each)),
    ...monthsOfHolyDays(services),
  ];

  return [...new Map(needed.map((each) => [`${each.parishId} ${each.month}`, each])).values()];
}

export function loadedMonths(
  services: ReminderServices,
  months = neededMonths(services),
): LoadedMonth[] {
  return months.flatMap(({ parishId, month }) => {
    const reply = services.queryClient.getQueryData(monthQuery(services, parishId, month).queryKey);

    return reply ? [{ parishId, month, ...reply }] : [];
  });
}

export function isWaitingForTimes(services: ReminderServices, choice: EventChoice) {
  if (choice.date !== null && currentDateOf(services, choice) === undefined) return true;

  const months = monthsOfChoice(services, choice);

  return loadedMonths(services, months).length < months.length;
}

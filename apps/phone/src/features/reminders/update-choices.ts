import { addDays } from '@parish/liturgy/dates';
import { hashKey } from '@tanstack/react-query';
import { SavedParish } from '../../data/saved-parish';
import { parishQuery } from '../parishes/use-parish';
import { currentDateOf, todayOf } from './needed-times';
import type { EventChoice } from './reminder-choices';
import type { ReminderServices } from './reminder-services';

/** Forgets the choices that are spent, and gives the rest their parish's latest name and zone. */
export function updateChoices(services: ReminderServices) {
  const { events } = services.reminderChoices.getState();

  const updated = events
    .filter((choice) => !isSpent(services, choice))
    .map((choice) => ({ ...choice, parish: latestParishOf(services, choice) }));

  if (hashKey(updated) !== hashKey(events)) services.reminderChoices.setState({ events: updated });
}

/** A single date is kept for a month after it, since it may yet be put off. */
function isSpent(services: ReminderServices, choice: EventChoice) {
  const date = currentDateOf(services, choice);

  return date !== undefined && addDays(date, 31) < todayOf(services);
}

function latestParishOf(services: ReminderServices, { parish }: EventChoice) {
  const latest = services.queryClient.getQueryData(parishQuery(services, parish.id).queryKey);

  return SavedParish.parse(latest ?? parish);
}

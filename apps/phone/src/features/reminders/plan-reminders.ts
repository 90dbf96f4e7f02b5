import type { Reminder } from '../../device/reminder-schedule';
import { withDistinctNames } from '../favorites/distinct-names';
import { holyDayReminders, readingsReminders } from './calendar-reminders';
import { eventReminders } from './event-reminders';
import { novenaReminders } from './novena-reminders';
import type { Situation } from './situation';

// iOS keeps 64 for an app.
const mostReminders = 48;

/** What the phone should have scheduled, soonest first. */
export function planReminders(given: Situation): Reminder[] {
  const situation = { ...given, favorites: withDistinctNames(given.favorites) };
  const { choices, favorites, novenas } = situation;

  const events = choices.events.map((choice) => ({
    ...choice,
    parish: favorites.find(({ id }) => id === choice.parish.id) ?? choice.parish,
  }));

  const wanted = [
    ...(choices.holyDays ? holyDayReminders(situation) : []),
    ...(choices.readings ? readingsReminders(situation) : []),
    ...events.flatMap((choice) => eventReminders(choice, situation)),
    ...novenas.flatMap((novena) => novenaReminders(novena, situation)),
  ];

  // A date may be chosen both alone and with its series.
  const byId = new Map(wanted.map((reminder) => [reminder.id, reminder]));

  return [...byId.values()].sort((a, b) => a.at - b.at).slice(0, mostReminders);
}

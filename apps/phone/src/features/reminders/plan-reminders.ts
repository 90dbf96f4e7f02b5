import type { Reminder } from '../../device/reminder-schedule';
import { holyDayReminders, readingsReminders } from './calendar-reminders';
import { eventReminders } from './event-reminders';
import type { Situation } from './situation';

// iOS keeps 64 for an app.
const mostReminders = 48;

/** What the phone should have scheduled, soonest first. */
export function planReminders(situation: Situation): Reminder[] {
  const { choices } = situation;

  const wanted = [
    ...(choices.holyDays ? holyDayReminders(situation) : []),
    ...(choices.readings ? readingsReminders(situation) : []),
    ...choices.events.flatMap((choice) => eventReminders(choice, situation)),
  ];

  // A date may be chosen both alone and with its series.
  const byId = new Map(wanted.map((reminder) => [reminder.id, reminder]));

  return [...byId.values()].sort((a, b) => a.at - b.at).slice(0, mostReminders);
}

import type { Reminder, ReminderSchedule } from '@parish/phone/src/device/reminder-schedule';

/** A reminder stops being pending once the clock reaches it. */
export function createStandInReminders(clock: { now(): Date }) {
  const added = new Map<string, Reminder>();

  /** Soonest first. */
  function scheduled() {
    const coming = [...added.values()].filter(({ at }) => at > clock.now().getTime());

    return coming.sort((a, b) => a.at - b.at);
  }

  const schedule: ReminderSchedule = {
    openChannel: () => Promise.resolve(),

    pending: () => Promise.resolve(scheduled()),

    add(reminder) {
      added.set(reminder.id, reminder);

      return Promise.resolve();
    },

    remove(id) {
      added.delete(id);

      return Promise.resolve();
    },
  };

  return { ...schedule, scheduled };
}

import type { Reminder, ReminderSchedule } from '@parish/phone/src/device/reminder-schedule';

/** A reminder stops being pending once the clock reaches it. */
export function createStandInReminders(clock: { now(): Date }) {
  const added = new Map<string, Reminder>();
  const inexactIds = new Set<string>();
  let isExact = true;

  /** Soonest first. */
  function scheduled() {
    const coming = [...added.values()].filter(({ at }) => at > clock.now().getTime());

    return coming.sort((a, b) => a.at - b.at);
  }

  const schedule: ReminderSchedule = {
    openChannel: () => Promise.resolve(),

    isExact: () => Promise.resolve(isExact),

    askForExactAlarms() {
      isExact = true;

      return Promise.resolve();
    },

    pending: () => Promise.resolve(scheduled()),

    add(reminder) {
      added.set(reminder.id, reminder);
      if (isExact) inexactIds.delete(reminder.id);
      else inexactIds.add(reminder.id);

      return Promise.resolve();
    },

    remove(id) {
      added.delete(id);

      return Promise.resolve();
    },
  };

  return {
    ...schedule,
    scheduled,
    /** Those that were last added while exact alarms were not allowed. */
    inexact: () => scheduled().filter(({ id }) => inexactIds.has(id)),

    denyExactAlarms() {
      isExact = false;
    },
  };
}

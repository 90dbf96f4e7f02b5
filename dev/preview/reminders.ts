import type { Reminder, ReminderSchedule } from '@parish/phone/src/device/reminder-schedule';
import { createStandInReminders } from '@parish/stand-ins/device/reminders';
import { alert } from './alert';

/** Shows a reminder in the page when it falls due, for as long as the page is open. */
export function createBrowserReminders(tap: (payload: unknown) => void): ReminderSchedule {
  let lastLook = new Date();
  const reminders = createStandInReminders({ now: () => lastLook });

  async function show({ title, body, payload }: Reminder) {
    const isOpened = await alert({
      title: `A phone reminds: ${title}`,
      message: body,
      buttons: [
        { label: 'Dismiss', value: false },
        { label: 'Open', value: true },
      ],
    });

    if (isOpened) tap(payload);
  }

  setInterval(() => {
    const now = new Date();
    const due = reminders.scheduled().filter(({ at }) => at <= now.getTime());
    lastLook = now;

    for (const reminder of due) void show(reminder);
  }, 1000);

  return reminders;
}

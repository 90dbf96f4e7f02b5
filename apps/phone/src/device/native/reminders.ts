import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import type { ReminderSchedule } from '../reminder-schedule';
import { openChannel } from './notification-channel';

const channelId = 'reminders';

// iOS gives a date back as an interval from an unknown start, so the instant is stored in the data.
const Data = z.record(z.string(), z.string()).catch({});

export const reminders: ReminderSchedule = {
  openChannel: (name) => openChannel(channelId, name),

  isExact: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,

  async askForExactAlarms() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();

    return requests.map(({ identifier: id, content }) => {
      const { at, ...payload } = Data.parse(content.data);

      return { id, at: Number(at), title: content.title ?? '', body: content.body ?? '', payload };
    });
  },

  async add({ id, at, title, body, payload }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { ...payload, at: String(at) } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  },

  remove: (id) => Notifications.cancelScheduledNotificationAsync(id),
};

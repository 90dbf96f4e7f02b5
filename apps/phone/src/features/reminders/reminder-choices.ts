import { z } from 'zod';
import { SavedParish } from '../../data/saved-parish';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';

export const leadsInMinutes = [30, 60, 120] as const;

const EventChoice = z.object({
  id: z.string(),
  parish: SavedParish,
  /** The first event of its series. */
  eventId: z.string(),
  title: z.string(),
  /** The parish's other series that had this title when it was chosen, but for its other season. */
  namesakeIds: z.array(z.string()),
  /** The date on which its rule puts it, or null for every time. */
  date: z.iso.date().nullable(),
  /** The time of day at which its rule put it. */
  time: z.string(),
  /** The days of its series, on which its other season is looked for. 0.1.0 did not save them. */
  weekdays: z.array(z.string()).optional(),
  /** The dates within which it is followed if its series changes day. 0.1.0 did not save them. */
  earliest: z.iso.date().optional(),
  latest: z.iso.date().optional(),
});
export type EventChoice = z.infer<typeof EventChoice>;

const ReminderChoices = z.object({
  holyDays: z.boolean(),
  readings: z.boolean(),
  readingsTime: z.iso.time({ precision: -1 }),
  minutesBefore: z.literal(leadsInMinutes),
  events: z.array(EventChoice),
});
export type ReminderChoices = z.infer<typeof ReminderChoices>;

export const noReminders: ReminderChoices = {
  holyDays: false,
  readings: false,
  readingsTime: '07:00',
  minutesBefore: 60,
  events: [],
};

/** They belong to the phone and not to an account, so a guest has them too. */
export function createReminderChoices(storage: KeyValueStore) {
  return createSavedStore(storage, {
    key: 'reminders.v1',
    schema: ReminderChoices,
    initial: noReminders,
  });
}

import { z } from 'zod';
import { readSaved } from '../../data/read-saved';
import type { KeyValueStore } from '../../device/device';
import type { Reminder } from '../../device/reminder-schedule';

// The phone forgets a reminder once it has shown, so those that say an event is on are noted here.
const key = 'notes/announced.v1';

const Reminders = z.array(
  z.object({
    id: z.string(),
    at: z.number(),
    title: z.string(),
    body: z.string(),
    payload: z.record(z.string(), z.string()),
  }),
);

/** The reminders that have shown, saying that an event is on, of events that have yet to start. */
export function readAnnounced(cache: KeyValueStore, now: Date): Reminder[] {
  const noted = readSaved(cache, key, Reminders) ?? [];

  return noted.filter(
    ({ at, payload: { start } }) => at <= now.getTime() && start && new Date(start) > now,
  );
}

/** An announcement that the plan corrects is dropped, so that it is corrected only once. */
export function saveAnnounced(cache: KeyValueStore, announced: Reminder[], planned: Reminder[]) {
  const isCorrected = ({ payload: { choiceId, originalDate } }: Reminder) =>
    planned.some(
      ({ payload }) => payload.choiceId === choiceId && payload.originalDate === originalDate,
    );

  const standing = announced.filter((reminder) => !isCorrected(reminder));
  const coming = planned.filter(({ payload }) => payload.status === 'on');

  cache.set(key, JSON.stringify([...standing, ...coming]));
}

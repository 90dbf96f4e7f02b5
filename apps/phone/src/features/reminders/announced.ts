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
  const corrected = new Set(planned.map(subjectOf));
  const standing = announced.filter((reminder) => !corrected.has(subjectOf(reminder)));
  const coming = planned.filter(({ payload }) => payload.status === 'on');

  cache.set(key, JSON.stringify([...standing, ...coming]));
}

/** By date and not by hour, since the whole series may have changed its hour. */
function subjectOf({ payload: { choiceId, originalStart } }: Reminder) {
  return [choiceId, originalStart?.slice(0, 10)].join('/');
}

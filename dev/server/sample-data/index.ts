import { addDays } from '@parish/liturgy/dates';
import type { Context } from '@parish/server/context';
import { addEvent } from '@parish/server/features/events/add-event';
import { changeOccurrence } from '@parish/server/features/events/change-occurrence';
import { startsWithin } from '@parish/server/features/events/recurrence';
import { toWallTime } from '@parish/server/features/events/wall-time';
import { addParish } from '@parish/server/features/parishes/add-parish';
import { easternParishes } from './east';
import { illinoisParishes } from './illinois';
import { addSampleMessages } from './messages';
import { addSamplePeople } from './people';
import type { SampleParish } from './sample-parish';
import type { SampleEvent } from './times';
import { westernParishes } from './west';

/** Adds each kind of thing only to a database without any, so that a developer's changes last. */
export async function loadSampleData(context: Context): Promise<void> {
  await addSampleParishes(context);
  await addSamplePeople(context);
  await addSampleMessages(context);
}

async function addSampleParishes(context: Context): Promise<void> {
  const anyParish = await context.db
    .selectFrom('parishes')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (anyParish) return;

  await context.db.transaction().execute(async (db) => {
    for (const parish of [...illinoisParishes, ...easternParishes, ...westernParishes]) {
      await addSampleParish({ ...context, db }, parish);
    }
  });
}

async function addSampleParish(context: Context, { events, ...details }: SampleParish) {
  const parish = await addParish(context, details);

  for (const { sometimesCancelled, ...event } of events) {
    const { id } = await addEvent(context, parish.id, event);
    if (sometimesCancelled) await cancelEveryFourth(context, id, event);
  }
}

/** Starts with the next occurrence and goes on for two years, so that one is always in sight. */
async function cancelEveryFourth(context: Context, eventId: string, { start, rrule }: SampleEvent) {
  const today = context.clock.now().toISOString().slice(0, 10);
  const starts = startsWithin(
    { localStart: start, rrule: rrule ?? null, timezone: 'UTC' },
    { first: `${today}T00:00`, last: `${addDays(today, 730)}T00:00` },
  );

  for (const originalStart of starts.filter((_, index) => index % 4 === 0)) {
    await changeOccurrence(context, eventId, toWallTime(originalStart), { cancelled: true });
  }
}

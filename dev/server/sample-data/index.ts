import { toWallTime } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Context } from '@parish/server/context';
import { inTransaction } from '@parish/server/db/in-transaction';
import { addChurch } from '@parish/server/features/parishes/churches/churches';
import { addParish } from '@parish/server/features/parishes/details/create-parish';
import { addEvent } from '@parish/server/features/schedule/events/add-event';
import { saveChange } from '@parish/server/features/schedule/events/change-occurrence';
import { startsWithin } from '@parish/server/features/schedule/events/recurrence';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import { addSampleBulletins } from './bulletins';
import { addSampleContacts } from './contacts';
import { addSampleDevotionals } from './devotionals';
import { easternParishes } from './east';
import { addSampleFaces } from './faces';
import { illinoisParishes } from './illinois';
import { addSampleIntentions } from './intentions';
import { addSampleMessageReports } from './message-reports';
import { addSampleMessages } from './messages';
import { addSamplePeople } from './people';
import type { SampleParish } from './sample-parish';
import { addSampleChecks } from './schedule-checks';
import { addSampleSpecialDays } from './special-days';
import type { SampleEvent } from './times';
import { unclaimedParishes } from './unclaimed';
import { westernParishes } from './west';

/** Adds only what the database lacks, so that a developer's changes last. */
export async function loadSampleData(context: Context): Promise<void> {
  await addSampleParishes(context);
  await addSamplePeople(context);
  await addSampleMessages(context);
  await addSampleBulletins(context);
  await addSampleDevotionals(context);
  // After the sample messages, so that those are not mailed to them all.
  await addSampleContacts(context);
  await addSampleMessageReports(context);
}

async function addSampleParishes(context: Context): Promise<void> {
  const anyParish = await context.db
    .selectFrom('parishes')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (anyParish) return;

  await inTransaction(context, async (transaction) => {
    for (const parish of [...illinoisParishes, ...easternParishes, ...westernParishes]) {
      await addSampleParish(transaction, parish);
    }
    await addSampleFaces(transaction);
    await addSampleChecks(transaction);
    await addSampleSpecialDays(transaction);
    await addSampleIntentions(transaction);

    for (const parish of unclaimedParishes) await addUnclaimedParish(transaction, parish);
  });
}

async function addUnclaimedParish(
  context: Context,
  { standingNotes = [], ...parish }: SampleParish,
) {
  const { db, clock } = context;
  const parishId = await addSampleParish(context, parish);
  if (parish.events.length === 0) return;

  await db
    .updateTable('parishes')
    .set({ timesKeeper: 'directory', timesListedAt: clock.now(), timesConfirmedAt: null })
    .where('id', '=', parishId)
    .execute();

  for (const [position, note] of standingNotes.entries()) {
    await db
      .insertInto('standingNotes')
      .values({ ...note, parishId, position })
      .execute();
  }
}

async function addSampleParish(
  context: Context,
  { events, otherChurches = [], ...details }: SampleParish,
) {
  const parish = await addParish(context, details);
  await addSampleEvents(context, parish.id, null, events);

  for (const { events: heldThere, ...church } of otherChurches) {
    const { id } = await addChurch(context, noAuthor, parish.id, church);
    await addSampleEvents(context, parish.id, id, heldThere);
  }

  return parish.id;
}

async function addSampleEvents(
  context: Context,
  parishId: string,
  churchId: string | null,
  events: SampleEvent[],
) {
  for (const { sometimesCancelled, ...event } of events) {
    const { id } = await addEvent(context, noAuthor, parishId, { ...event, churchId });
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
    await saveChange(context.db, {
      eventId,
      originalStart: toWallTime(originalStart),
      cancelled: true,
    });
  }
}

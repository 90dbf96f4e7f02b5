import type { AffectedDate, StandingNote } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import type { TimesKeeper } from '../../../db/tables';
import { inBatches } from '../../../files/in-batches';
import { storeEndsBy } from '../events/ends-by';
import { markAllTimesConfirmed } from '../events/staff-times';
import { carryChanges, loadChanges } from '../events/store-pieces';
import type { StoredEvent } from '../events/stored-event';
import { editEarlierPieces, withEarlierPieces } from './earlier-pieces';
import { planEvents, type WrittenEvent } from './plan-events';
import type { StoredSchedule } from './stored-schedule';
import { fallsOn, type Time } from './time';

export interface NewSchedule {
  stored: StoredSchedule;
  times: Time[];
  notes: StandingNote[];
}

/** Gives each parish just these times and notes. Call it with the parishes locked. */
export async function storeSchedules(
  context: Context,
  keeper: TimesKeeper,
  schedules: NewSchedule[],
): Promise<AffectedDate[]> {
  const { db, clock } = context;
  const parishIds = schedules.map(({ stored }) => stored.parishId);

  const affected = await storeTimes(context, keeper, schedules);
  await replaceNotes(db, parishIds, schedules);

  if (keeper === 'staff') {
    for (const parishId of parishIds) await markAllTimesConfirmed(context, parishId);
  } else {
    await db
      .updateTable('parishes')
      .set({ timesKeeper: keeper, timesListedAt: clock.now(), timesConfirmedAt: null })
      .where('id', '=', anyOf(parishIds))
      .execute();
  }

  return affected;
}

/** Gives the changed dates that their series have left. */
export async function storeTimes(
  context: Context,
  keeper: TimesKeeper,
  schedules: Omit<NewSchedule, 'notes'>[],
): Promise<AffectedDate[]> {
  const { db } = context;
  const plans = schedules.map(({ stored, times }) => planEvents(stored, times));
  const written = plans.flatMap((plan) => plan.written);
  const events = written.map(({ event }) => event);
  const writtenIds = events.map(({ id }) => id);
  const deletedIds = plans.flatMap((plan) => plan.deletedIds);
  const deleted = schedules
    .flatMap(({ stored }) => stored.events)
    .filter(({ id }) => deletedIds.includes(id));

  const ofDeleted = await deleteEvents(db, await withEarlierPieces(context, deleted));
  const ofEarlierPieces = await editEarlierPieces(context, written);

  await upsertEvents(context, events, keeper);
  const ofWritten = await carryChangedDates(db, written);
  await storeEndsBy(db, writtenIds);

  return [...ofDeleted, ...ofEarlierPieces, ...ofWritten];
}

/** Gives the moved dates that go with them. A cancelled date loses nothing. */
async function deleteEvents(db: Database, events: StoredEvent[]): Promise<AffectedDate[]> {
  const ids = events.map(({ id }) => id);
  const changes = await loadChanges(db, events);

  await db.deleteFrom('events').where('id', '=', anyOf(ids)).execute();

  return changes
    .filter(({ cancelled, movedStart, routine }) => movedStart && !cancelled && !routine)
    .map(({ originalStart, movedStart }) => ({
      originalStart,
      movedStart,
      cancelled: false,
      newStart: null,
    }));
}

/** The rows are sent as one JSON parameter, which is far quicker than a parameter for each cell. */
async function upsertEvents({ db, clock }: Context, events: StoredEvent[], keeper: TimesKeeper) {
  const columns = sql`
    category, local_start, local_end, rrule, season, language, church_id, location, notes, version,
    updated_at
  `;
  const rows = events.map(({ parishId, churchId, localStart, localEnd, ...event }) => ({
    ...event,
    parish_id: parishId,
    church_id: churchId,
    local_start: localStart,
    local_end: localEnd,
    updated_at: clock.now(),
  }));

  await sql`
    insert into events (id, parish_id, title, occasion, listed, ${columns})
    select id, parish_id, title, occasion, ${keeper !== 'staff'}, ${columns}
    from json_populate_recordset(null::events, ${JSON.stringify(rows)})
    on conflict (id) do update set (${columns}) = (select ${columns} from (select excluded.*) as new)
  `.execute(db);
}

/** A cancelled or moved date stays so, in whichever event now has that date. */
async function carryChangedDates(db: Database, written: WrittenEvent[]) {
  const changes = await db
    .selectFrom('occurrenceChanges')
    .select(['eventId', 'originalStart'])
    .where('eventId', '=', anyOf(written.flatMap(({ before }) => before?.id ?? [])))
    .execute();
  const affected: AffectedDate[] = [];

  // The event that kept its id comes last, once those split from it have taken their dates.
  for (const { event, times, before } of written.toReversed()) {
    const own = changes.filter(({ eventId }) => eventId === before?.id);
    if (!before || own.length === 0) continue;

    const starts = own
      .map(({ originalStart }) => originalStart)
      .filter((start) => times.some((time) => fallsOn(time, start.slice(0, 10))));

    await db
      .updateTable('occurrenceChanges')
      .set({ eventId: event.id })
      .where('eventId', '=', before.id)
      .where('originalStart', '=', anyOf(starts))
      .execute();

    const rewrite = { before: [{ ...before, id: event.id }], after: [event] };
    affected.push(...(await carryChanges(db, rewrite)));
  }
  return affected;
}

async function replaceNotes(db: Database, parishIds: string[], schedules: NewSchedule[]) {
  const rows = schedules.flatMap(({ stored: { parishId }, notes }) =>
    notes.map(({ category, text }, position) => ({ parishId, position, category, text })),
  );

  await db.deleteFrom('standingNotes').where('parishId', '=', anyOf(parishIds)).execute();

  for await (const batch of inBatches(rows)) {
    await db.insertInto('standingNotes').values(batch).execute();
  }
}

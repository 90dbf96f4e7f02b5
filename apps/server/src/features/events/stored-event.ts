import type { StaffEvent } from '@parish/contract';
import { sql, type Expression, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Parishes } from '../../db/tables';
import { Refusal } from '../../refusal';
import { recordActivity } from '../activity/record-activity';

export type StoredEvent = Awaited<ReturnType<typeof findEvent>>;

export function parishOfEvent(db: Database, eventId: string): Expression<string> {
  return db.selectFrom('events').select('parishId').where('id', '=', eventId).$asScalar();
}

export function selectEvents(db: Database) {
  // The limit keeps this a look-up by id. As a plain join, a city's events can read every parish.
  const parish = sql<Pick<Selectable<Parishes>, 'timezone' | 'closedAt'>>`(
    select timezone, closed_at from parishes where id = events.parish_id limit 1
  )`;

  return db
    .selectFrom('events')
    .crossJoinLateral(parish.as('parishes'))
    .select(['events.id', 'parishId', 'title', 'category', 'location', 'notes', 'language'])
    .select([
      'churchId',
      'allDay',
      'localStart',
      'localEnd',
      'rrule',
      'firstEventId',
      'timezone',
      'events.version',
    ]);
}

export function findEvent(db: Database, id: string) {
  return selectEvents(db)
    .where('events.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No event has this id'));
}

export async function getEvent({ db }: Context, id: string): Promise<StaffEvent> {
  return toStaffEvent(await findEvent(db, id));
}

export function toStaffEvent(event: StoredEvent): StaffEvent {
  return {
    id: event.id,
    parishId: event.parishId,
    title: event.title,
    category: event.category,
    start: event.localStart,
    end: event.localEnd,
    allDay: event.allDay,
    rrule: event.rrule,
    churchId: event.churchId,
    location: event.location,
    notes: event.notes,
    language: event.language,
    version: event.version,
  };
}

/**
 * Makes a change in a transaction that has the event to itself, and gives the event its next
 * version. A caller who names the version that they saw is refused if it is not the latest.
 * `action` is what the activity log calls the change.
 */
export function reviseEvent<Result>(
  context: Context,
  { id, version, action }: { id: string; version?: number; action: string },
  change: (context: Context, event: StoredEvent) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    await db.selectFrom('events').select('id').where('id', '=', id).forUpdate().execute();

    const event = await findEvent(db, id);
    if (version !== undefined && version !== event.version) {
      throw new Refusal('edited_meanwhile', 'Someone else has just changed this event');
    }

    const inside = { ...context, db };
    await markRevised(inside, id);
    await recordActivity(inside, { parishId: event.parishId, action, subject: event.title });

    return change(inside, event);
  });
}

export async function markRevised({ db, clock }: Context, id: string): Promise<void> {
  await db
    .updateTable('events')
    .set((event) => ({ version: event('version', '+', 1), updatedAt: clock.now() }))
    .where('id', '=', id)
    .execute();
}

import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { OccurrenceChange } from './schedule';
import type { Span } from './wall-time';

export type StoredEvent = Awaited<ReturnType<typeof loadEvents>>[number];

/** The parishes' events that may start within the span, each with the changes that touch the span. */
export function loadEvents(db: Database, parishIds: string[], { first, last }: Span) {
  const changes = sql<{ changes: OccurrenceChange[] }>`(
    select coalesce(jsonb_agg(jsonb_build_object(
      'originalStart', to_char(original_start, 'YYYY-MM-DD"T"HH24:MI'),
      'movedStart', to_char(moved_start, 'YYYY-MM-DD"T"HH24:MI'),
      'movedEnd', to_char(moved_end, 'YYYY-MM-DD"T"HH24:MI'),
      'cancelled', cancelled
    )), '[]') as changes
    from occurrence_changes
    where event_id = events.id
      and (original_start between ${first} and ${last} or moved_start between ${first} and ${last})
  )`;

  return db
    .selectFrom('events')
    .innerJoin('parishes', 'parishes.id', 'events.parishId')
    .crossJoinLateral(changes.as('changed'))
    .select(['events.id', 'parishId', 'title', 'category', 'location', 'notes', 'language'])
    .select(['localStart', 'localEnd', 'rrule', 'timezone', 'changes'])
    .where(sql<boolean>`parish_id = any(${parishIds})`)
    .where(
      sql<boolean>`(rrule is not null or local_start between ${first} and ${last} or changes <> '[]')`,
    )
    .orderBy('category')
    .orderBy('events.id')
    .execute();
}

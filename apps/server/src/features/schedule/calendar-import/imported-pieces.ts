import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { TheirPiece } from './merging/pair-pieces';

export type StaffPieces = Awaited<ReturnType<typeof loadStaffPieces>>;

/** The events that staff split off imported series, by the key of the imported piece before them. */
export async function loadStaffPieces(db: Database, parishId: string) {
  const pieces = await db
    .selectFrom('events as piece')
    .leftJoin('importedEvents as own', 'own.eventId', 'piece.id')
    .select('piece.id as eventId')
    .select(({ selectFrom }) =>
      selectFrom('events')
        .innerJoin('importedEvents', 'importedEvents.eventId', 'events.id')
        .select('importedEvents.key')
        .where('events.parishId', '=', parishId)
        .whereRef(
          ({ fn }) => fn.coalesce('events.firstEventId', 'events.id'),
          '=',
          'piece.firstEventId',
        )
        .orderBy((row) => row('events.localStart', '>', row.ref('piece.localStart')))
        .orderBy('events.localStart', 'desc')
        .limit(1)
        .as('key'),
    )
    .where('piece.parishId', '=', parishId)
    .where('piece.firstEventId', 'is not', null)
    .where('piece.rrule', 'is not', null)
    .where('own.id', 'is', null)
    .execute();

  return Map.groupBy(pieces, ({ key }) => key);
}

/** Makes newly published events part of the series from which their calendar split them. */
export async function joinPieces(db: Database, parishId: string, published: TheirPiece[]) {
  const newKeys = published.filter(({ source }) => source.fields.rrule).map(({ key }) => key);
  if (newKeys.length === 0) return;

  await sql`
    with piece as (
      select event_id, key, first_value(coalesce(first_event_id, event_id)) over (
        partition by coalesce(source ->> 'splitFrom', key)
        order by key = any(${newKeys}), local_start
      ) as series_id
      from imported_events join events on events.id = event_id
      where imported_events.parish_id = ${parishId} and rrule is not null
    )
    update events set first_event_id = series_id
    from piece
    where id = event_id and id <> series_id and key = any(${newKeys})
  `.execute(db);
}

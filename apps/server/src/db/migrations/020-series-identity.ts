import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Where "this and following" made an event, the one with which its series began.
    -- It is no foreign key, since the later events belong together even if the first is deleted.
    alter table events add first_event_id text;

    -- True of a move that only brings an imported series from another time zone to the parish's.
    alter table occurrence_changes add routine boolean not null default false;
  `.execute(db);
}

import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- An intention outlives its Mass, so it has no foreign key to the event, and keeps a copy of
    -- the time, title and church.
    create table mass_intentions (
      id text primary key default gen_random_uuid(),
      parish_id text not null references parishes on delete cascade,
      text text not null,
      event_id text not null,
      series_id text not null,
      original_start timestamp not null,
      start timestamp not null,
      title text not null,
      church_id text references churches on delete set null,
      waiting boolean not null default false,
      unique (event_id, original_start)
    );

    create index on mass_intentions (parish_id, start);

    call track_parish_versions('mass_intentions', 'parish_id');
  `.execute(db);
}

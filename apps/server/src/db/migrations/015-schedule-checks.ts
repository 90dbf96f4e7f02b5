import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table parishes add times_confirmed_at timestamptz;

    -- Special days whose times staff have said are right as they stand.
    create table confirmed_days (
      parish_id text not null references parishes on delete cascade,
      date date not null,
      primary key (parish_id, date)
    );

    -- Series that staff mean to end. One that is given another last date is asked about again.
    create table confirmed_endings (
      event_id text not null references events on delete cascade,
      last_date date not null,
      primary key (event_id, last_date)
    );
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Who keeps a parish's times. An import changes only those that the directory keeps.
    create type times_keeper as enum ('directory', 'publisher', 'staff');

    alter table parishes
      add times_keeper times_keeper not null default 'directory',
      add times_listed_at timestamptz;

    update parishes set times_keeper = 'staff'
    where times_confirmed_at is not null
      or id in (select parish_id from events where category <> 'event');

    -- True of a time that the publisher gave, until the parish's staff change or confirm it.
    alter table events add listed boolean not null default false;

    create type time_category as enum ('mass', 'confession', 'adoration');

    create table standing_notes (
      parish_id text not null references parishes on delete cascade,
      position integer not null,
      category time_category not null,
      text text not null,
      primary key (parish_id, position)
    );
  `.execute(db);
}

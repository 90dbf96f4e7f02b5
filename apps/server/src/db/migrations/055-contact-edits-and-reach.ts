import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A trigger, because imports and the join page change contacts too.
    alter table contacts add version integer not null default 1;

    create function advance_contact_version() returns trigger language plpgsql as $$
    begin
      new.version = old.version + 1;
      return new;
    end $$;

    create trigger advance_version before update on contacts for each row
    when ((old.name, old.email, old.phone) is distinct from (new.name, new.email, new.phone))
    execute function advance_contact_version();

    -- How many a message to the whole parish would have reached, early on that day.
    create table reach_counts (
      parish_id text not null references parishes on delete cascade,
      date date not null,
      people integer not null,
      push integer not null,
      email integer not null,
      sms integer not null,
      primary key (parish_id, date)
    );
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A deleted draft is kept without its words, so that a repeated request cannot bring it back.
    create type draft_status as enum ('draft', 'scheduled', 'deleted');

    -- A message that has not begun to go. When it does, its id passes to a row of messages.
    create table message_drafts (
      id text primary key,
      parish_id text not null references parishes on delete cascade,
      group_id text references groups on delete cascade,
      also_to jsonb not null,
      title text not null,
      body text not null,
      flyer text[] not null,
      -- On the parish's wall clock, so that it follows a change of the parish's zone.
      send_at text,
      status draft_status not null,
      -- The time at which it should have gone, and why it did not.
      missed jsonb,
      version integer not null,
      saved_by text references users on delete set null,
      saved_at timestamptz not null,
      check (status <> 'scheduled' or send_at is not null)
    );
    create index on message_drafts (parish_id);
    create index on message_drafts (group_id);
    create index on message_drafts (saved_by);
    create index on message_drafts (send_at) where status = 'scheduled';
  `.execute(db);
}

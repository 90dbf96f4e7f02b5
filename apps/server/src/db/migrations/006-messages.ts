import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type channel as enum ('push', 'email', 'sms');

    -- Accepted means that the provider has it, and may yet report either of the final states.
    create type delivery_state as enum ('pending', 'accepted', 'delivered', 'failed');

    -- Lists are ordered and paged by number, which has no ties.
    create table messages (
      id text primary key,
      number integer generated always as identity,
      parish_id text not null references parishes on delete cascade,
      group_id text references groups on delete cascade,
      title text not null,
      body text not null,
      sent_by text references users on delete set null,
      sent_at timestamptz not null
    );
    create index on messages (parish_id, number);
    create index on messages (group_id);
    create index on messages (sent_by);

    create table inbox (
      user_id text not null references users on delete cascade,
      message_id text not null references messages on delete cascade,
      message_number integer not null,
      read_at timestamptz,
      primary key (user_id, message_id)
    );
    create index on inbox (user_id, message_number);
    create index on inbox (message_id);

    -- One job sends one batch.
    create table deliveries (
      user_id text not null references users on delete cascade,
      message_id text not null references messages on delete cascade,
      channel channel not null,
      batch integer not null,
      state delivery_state not null default 'pending',
      attempts integer not null default 0,
      reason text,
      primary key (user_id, message_id, channel)
    );
    create index on deliveries (message_id, channel, batch);

    -- A push to one device, until its receipt has been read.
    create table push_tickets (
      id text primary key,
      user_id text not null references users on delete cascade,
      message_id text not null references messages on delete cascade,
      token text not null,
      sent_at timestamptz not null
    );
    create index on push_tickets (user_id, message_id);

    -- Numbers that texted STOP. The user is here only so that deleting them erases the number.
    create table stopped_numbers (
      phone text primary key,
      user_id text not null references users on delete cascade,
      stopped_at timestamptz not null
    );
    create index on stopped_numbers (user_id);
  `.execute(db);
}

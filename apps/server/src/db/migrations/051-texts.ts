import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Twilio's ids of the texts that we have acted on, since it may deliver one twice.
    create table inbound_texts (
      id text primary key,
      received_at timestamptz not null
    );

    -- The confirmations and replies of the last day, for their limits.
    create type single_text_kind as enum ('confirmation', 'reply', 'hint', 'farewell');
    create table single_texts (
      id bigint primary key generated always as identity,
      phone_hash text not null,
      kind single_text_kind not null,
      queued_at timestamptz not null
    );
    create index on single_texts (phone_hash);

    create table message_links (
      token_hash text primary key,
      user_id text not null references users on delete cascade,
      phone text not null,
      message_id text not null references messages on delete cascade,
      created_at timestamptz not null
    );
    create index on message_links (user_id);
    create index on message_links (message_id);

    alter table users add declined_sms_offer boolean not null default false;
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type user_language as enum ('en', 'es');
    create type staff_role as enum ('admin', 'editor');

    -- Someone whom a parish knows only by email has a row too, which their first sign-in claims.
    create table users (
      id text primary key default gen_random_uuid(),
      display_name text,
      email text unique,
      phone text unique,
      language user_language not null default 'en',
      is_publisher boolean not null default false,
      has_signed_in boolean not null,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id text not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    -- A device belongs to a session, so that signing out ends its pushes.
    create table devices (
      token text primary key,
      session_token_hash text not null references sessions on delete cascade,
      user_id text not null references users on delete cascade,
      platform text not null,
      registered_at timestamptz not null
    );
    create index on devices (user_id);
    create index on devices (session_token_hash);

    -- The three channels say how messages to the whole parish arrive.
    create table favorites (
      user_id text not null references users on delete cascade,
      parish_id text not null references parishes on delete cascade,
      position integer not null,
      push boolean not null,
      email boolean not null,
      sms boolean not null,
      added_at timestamptz not null,
      primary key (user_id, parish_id)
    );
    create index on favorites (parish_id);

    create table grants (
      user_id text not null references users on delete cascade,
      parish_id text not null references parishes on delete cascade,
      role staff_role not null,
      appointed_email text not null,
      primary key (user_id, parish_id)
    );
    create index on grants (parish_id);

    create type address_kind as enum ('email', 'phone');
    create type challenge_purpose as enum ('sign-in', 'add-address', 'delete-account');

    -- A code that was sent. Spending it clears the address. The rest stays a day, for the limits.
    create table challenges (
      id text primary key,
      purpose challenge_purpose not null,
      kind address_kind not null,
      address text,
      address_hash text not null,
      asked_by text references users on delete set null,
      language user_language not null,
      code_hash text not null,
      link_token_hash text unique,
      wrong_codes integer not null default 0,
      created_at timestamptz not null
    );
    create index on challenges (address_hash);
    create index on challenges (created_at);

    -- Keyed hashes of the addresses of deleted accounts, so that no import mails them again.
    create table deleted_addresses (
      address_hash text primary key
    );
  `.execute(db);
}

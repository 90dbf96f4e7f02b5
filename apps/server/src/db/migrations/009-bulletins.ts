import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- An image without a parish is the library's.
    create table images (
      id text primary key,
      parish_id text references parishes on delete cascade,
      width integer not null,
      height integer not null,
      thumbhash text not null,
      focal_x double precision not null,
      focal_y double precision not null,
      created_at timestamptz not null
    );
    create index on images (parish_id);

    -- A row means that the variant's file is whole.
    create table image_variants (
      image_id text not null references images on delete cascade,
      width integer not null,
      primary key (image_id, width)
    );

    create type art_kind as enum ('art', 'photo');

    create table artworks (
      id text primary key,
      kind art_kind not null,
      title text not null,
      artist text not null,
      season text,
      subject text,
      credit text not null,
      image_id text not null references images
    );

    -- A bulletin without published_at is a draft. Number orders editions of the same date.
    create table bulletins (
      id text primary key,
      number integer generated always as identity unique,
      parish_id text not null references parishes on delete cascade,
      title text not null,
      edition_date date,
      cover_art_id text references artworks,
      blocks jsonb not null,
      published_at timestamptz,
      announced boolean not null default false,
      updated_at timestamptz not null,
      version integer not null default 1
    );
    create index on bulletins (parish_id, edition_date, number);

    -- A bulletin's push is delivered as a message that is in no inbox.
    alter table messages add bulletin_id text unique references bulletins on delete cascade;
  `.execute(db);
}

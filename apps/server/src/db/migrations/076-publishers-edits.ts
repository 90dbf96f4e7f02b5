import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Null where a traditional prayer has its own title or text.
    alter table prayer_edits alter title drop not null, alter text drop not null;

    -- Each artwork as the content folder last had it. What differs in artworks is the publisher's
    -- edit, and a row that is missing there was removed.
    create table loaded_artworks (
      id text primary key,
      title text not null,
      artist text not null,
      credit text not null,
      season text,
      subject text,
      image_id text not null,
      focal_x double precision not null,
      focal_y double precision not null
    );

    -- Until now, removing an artwork left only its picture. A refused folder left pictures too, so
    -- these count only in a library that a folder has been loaded into.
    create table removed_pictures (image_id text primary key references images on delete cascade);

    insert into removed_pictures
    select id from images
    where parish_id is null
      and id not in (select image_id from artworks)
      and exists (select from artworks where artworks.id like kind::text || '-%');
  `.execute(db);
}

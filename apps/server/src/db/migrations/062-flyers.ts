import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- What a picture says, if it was drawn from a PDF's page.
    alter table images add words text not null default '';

    create table flyer_pages (
      message_id text not null references messages on delete cascade,
      position integer not null,
      image_id text not null references images on delete cascade,
      primary key (message_id, position)
    );
    create index on flyer_pages (image_id);
  `.execute(db);
}

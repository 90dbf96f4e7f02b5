import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- One public-domain Bible a language. The fingerprint is a hash of all its verses.
    create table bibles (
      language text primary key,
      fingerprint text not null
    );

    create table bible_verses (
      language text not null,
      book text not null,
      chapter integer not null,
      verse integer not null,
      through integer not null,
      separator text not null,
      text text not null,
      primary key (language, book, chapter, verse)
    );

    create type passage_use as enum ('reading', 'response', 'acclamation');

    -- The wording that is read at Mass. A citation is spelled as citationKey gives it.
    create table licensed_passages (
      language text not null,
      citation text not null,
      use passage_use not null,
      text text not null,
      translation text not null,
      copyright text not null,
      primary key (language, citation, use)
    );
  `.execute(db);
}

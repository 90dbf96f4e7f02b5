import { sql, type Kysely } from 'kysely';

// The triggers run once a statement, so that a directory import offers "saint" once for many rows.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    drop trigger add_to_search_vocabulary on parishes;

    create or replace function add_to_search_vocabulary() returns trigger language plpgsql as $$
    begin
      insert into search_vocabulary
      select word
      from (select distinct unnest(tsvector_to_array(search_words)) as word from written) as words
      where word !~ '[0-9]'
      on conflict do nothing;
      return null;
    end $$;

    create trigger add_new_words after insert on parishes referencing new table as written
    for each statement execute function add_to_search_vocabulary();

    create trigger add_changed_words after update on parishes referencing new table as written
    for each statement execute function add_to_search_vocabulary();
  `.execute(db);
}

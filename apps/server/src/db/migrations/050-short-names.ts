import { sql, type Kysely } from 'kysely';
import { isReservedWord } from '../../text/reserved-words';
import { suggestShortName } from '../../text/short-names';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A parish's former names stay, and go on leading to it.
    create table short_names (
      name text primary key,
      parish_id text not null references parishes on delete cascade,
      is_current boolean not null default true
    );
    create index on short_names (parish_id);
    create unique index short_names_current on short_names (parish_id) where is_current;
  `.execute(db);

  let waiting = await parishesWithoutName(db);

  for (let attempt = 1; waiting.length > 0; attempt += 1) {
    const wishes = waiting
      .map((parish) => ({ name: suggestShortName(parish, attempt), parish_id: parish.id }))
      .filter(({ name }) => !isReservedWord(name));

    await sql`
      insert into short_names (name, parish_id)
      select name, parish_id from json_populate_recordset(null::short_names, ${JSON.stringify(wishes)})
      on conflict (name) do nothing
    `.execute(db);

    waiting = await parishesWithoutName(db);
  }
}

/** Those with staff come first, and so get the plainest names. */
async function parishesWithoutName(db: Kysely<unknown>) {
  const { rows } = await sql<Record<'id' | 'name' | 'city' | 'region', string>>`
    select id, name, city, region from parishes
    where not exists (select from short_names where parish_id = parishes.id)
    order by exists (select from grants where parish_id = parishes.id) desc, id
  `.execute(db);

  return rows;
}

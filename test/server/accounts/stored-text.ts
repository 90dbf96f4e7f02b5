import { sql } from 'kysely';

const withoutPeople = ['bible_verses', 'towns', 'zip_codes'];

/** All that someone with a copy of the database could read. */
export async function storedText({ db }) {
  const tables = await db.introspection.getTables();
  const names = tables
    .filter(({ name }) => !withoutPeople.includes(name))
    .map(({ schema, name }) => sql.id(schema, name));

  const contents = await Promise.all(names.map((name) => sql`table ${name}`.execute(db)));
  return JSON.stringify(contents.map(({ rows }) => rows));
}

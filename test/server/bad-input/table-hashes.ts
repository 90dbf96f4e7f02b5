import { sql } from 'kysely';

// These are large, and no route writes to them.
const referenceTables = ['bible_verses', 'towns', 'zip_codes'];

/** Resolves to a function that hashes what each table holds, the queue of jobs included. */
export async function watchTables({ db }) {
  const tables = (await db.introspection.getTables()).filter(({ schema, name }) =>
    schema === 'public' ? !referenceTables.includes(name) : name === 'job',
  );

  const hashes = tables.map(({ schema, name, columns }) => {
    // A wrong sign-in code is refused, and yet must be counted.
    const watched = columns.filter((column) => column.name !== 'wrong_codes');
    const row = sql.join(watched.map((column) => sql.id(column.name)));

    return sql`select ${sql.lit(name)} as name, sum(hashtext(row(${row})::text))::text as hash
      from ${sql.id(schema, name)}`;
  });
  const query = sql.join(hashes, sql` union all `).compile(db);

  return async () => {
    const { rows } = await db.executeQuery(query);
    return Object.fromEntries(rows.map(({ name, hash }) => [name, hash]));
  };
}

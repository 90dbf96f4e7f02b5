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

    return sql`select ${sql.lit(name)}, sum(hashtext(row(${row})::text))::text
      from ${sql.id(schema, name)}`;
  });

  // Planning this query takes longer than running it, and a PL/pgSQL function keeps its plan.
  await sql`
    create function hash_tables() returns table (table_name text, table_hash text) language plpgsql
    as $$ begin return query ${sql.join(hashes, sql` union all `)}; end $$
  `.execute(db);

  return async () => {
    const { rows } = await sql`select * from hash_tables()`.execute(db);
    return Object.fromEntries(rows.map(({ tableName, tableHash }) => [tableName, tableHash]));
  };
}

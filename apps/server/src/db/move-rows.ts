import { sql } from 'kysely';
import type { Database } from './database';

interface Move {
  table: string;
  /** The column that says whose a row is. */
  owner: 'userId' | 'parishId';
  /** The columns that tell one owner's rows apart. */
  key: string[];
  from: string;
  to: string;
}

/** Gives one owner's rows to another, but for those that the other has already. */
export async function moveRows(db: Database, { from, to, ...names }: Move): Promise<void> {
  const table = sql.table(names.table);
  const owner = sql.ref(names.owner);
  const key = sql.join(names.key.map((column) => sql.ref(column)));

  await sql`
    update ${table} set ${owner} = ${to}
    where ${owner} = ${from} and (${key}) not in (select ${key} from ${table} where ${owner} = ${to})
  `.execute(db);
}

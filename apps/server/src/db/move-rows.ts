import { sql } from 'kysely';
import type { Database } from './database';

interface Move {
  table: string;
  /** The foreign key to the row's owner. */
  owner: 'userId' | 'parishId';
  /** The columns that are unique among one owner's rows. */
  key: string[];
  from: string;
  to: string;
}

/** Moves one owner's rows to another, except those that the other already has. */
export async function moveRows(db: Database, { from, to, ...names }: Move): Promise<void> {
  const table = sql.table(names.table);
  const owner = sql.ref(names.owner);
  const key = sql.join(names.key.map((column) => sql.ref(column)));

  await sql`
    update ${table} set ${owner} = ${to}
    where ${owner} = ${from} and (${key}) not in (select ${key} from ${table} where ${owner} = ${to})
  `.execute(db);
}

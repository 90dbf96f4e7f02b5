import { sql } from 'kysely';
import type { Context } from '../../context';
import { parishColumns } from '../parishes/columns';
import { searchColumnsOf } from '../parishes/search/words';
import type { ParishFacts } from './listing';

export interface ListedParish extends ParishFacts {
  id: string;
  directoryId: string | null;
  directoryKey: string;
}

/** The lock keeps staff from saving an edit that the import would then write over. */
export async function loadParishes({ db }: Context, ids: string[], { lock }: { lock: boolean }) {
  const parishes = await db
    .selectFrom('parishes')
    .select([...parishColumns, 'staffEdited', 'directoryId', 'directoryKey'])
    .where(sql<boolean>`id = any(${ids})`)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();

  return new Map(parishes.map((parish) => [parish.id, parish]));
}

export async function saveParishes({ db }: Context, parishes: ListedParish[]): Promise<void> {
  const rows = parishes.map((parish) => ({ ...parish, ...searchColumnsOf(parish) }));
  if (!rows[0]) return;

  const replacements = Object.fromEntries(
    Object.keys(rows[0]).map((column) => [column, sql.ref(`excluded.${column}`)]),
  );

  await db
    .insertInto('parishes')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...replacements, id: undefined, version: sql`parishes.version + 1` }),
    )
    .execute();
}

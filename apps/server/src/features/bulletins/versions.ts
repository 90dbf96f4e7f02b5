import { sql } from 'kysely';
import type { Database } from '../../db/database';

/** Undefined unless the edition is published. An id can be used again, but a number cannot. */
export async function publishedVersion(db: Database, id: string): Promise<string | undefined> {
  const edition = await db
    .selectFrom('bulletins')
    .select(['number', 'version'])
    .where('id', '=', id)
    .where('publishedAt', 'is not', null)
    .executeTakeFirst();

  return edition && `${edition.number}.${edition.version}`;
}

export async function listVersion(db: Database, parishId: string): Promise<number> {
  const list = await db
    .selectFrom('bulletinLists')
    .select('version')
    .where('parishId', '=', parishId)
    .executeTakeFirst();

  return list?.version ?? 0;
}

export async function advanceListVersion(db: Database, parishId: string): Promise<void> {
  await db
    .insertInto('bulletinLists')
    .values({ parishId, version: 1 })
    .onConflict((conflict) =>
      conflict.column('parishId').doUpdateSet({ version: sql`bulletin_lists.version + 1` }),
    )
    .execute();
}

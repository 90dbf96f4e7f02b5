import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { prepare, type Given } from '../../db/prepared';

const loadPublishedVersion = prepare((db, given: Given<{ id: string }>) =>
  db
    .selectFrom('bulletins')
    .select(['number', 'version'])
    .where('id', '=', given('id'))
    .where('publishedAt', 'is not', null),
);

const loadListVersion = prepare((db, given: Given<{ parishId: string }>) =>
  db.selectFrom('bulletinLists').select('version').where('parishId', '=', given('parishId')),
);

/** Undefined unless the edition is published. An id can be used again, but a number cannot. */
export async function publishedVersion(db: Database, id: string): Promise<string | undefined> {
  const [edition] = await loadPublishedVersion(db, { id });

  return edition && `${edition.number}.${edition.version}`;
}

export async function listVersion(db: Database, parishId: string): Promise<number> {
  const [list] = await loadListVersion(db, { parishId });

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

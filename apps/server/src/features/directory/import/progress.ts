import type { ImportProgress } from '@parish/contract/office';
import type { Context } from '../../../context';

/** Progress is kept in the database because the request may reach another copy of the server. */
export function getProgress({ db }: Context): Promise<ImportProgress> {
  return db.selectFrom('directoryProgress').selectAll().executeTakeFirstOrThrow();
}

/** Call it outside the import's transaction, or nobody sees it until the end. */
export async function setProgress({ db }: Context, progress: ImportProgress): Promise<void> {
  await db.updateTable('directoryProgress').set(progress).execute();
}

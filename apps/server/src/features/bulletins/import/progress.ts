// Progress is kept in the database, since the office may ask another copy of the server for it.
import type { BulletinImportProgress } from '@parish/contract/office';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import type { Progress, ReportProgress } from '../../../files/incoming-file';

interface ImportKey {
  parishId: string;
  bulletinId: string;
}

export async function getImportProgress(
  { db }: Context,
  key: ImportKey,
): Promise<BulletinImportProgress> {
  const progress = await db
    .selectFrom('bulletinImports')
    .select(['pagesRead', 'pageCount'])
    .where((row) => row.and(key))
    .executeTakeFirst();

  return { progress: progress ?? null };
}

/** Saves what `work` reports, in order, and forgets it when the work ends. */
export async function withProgress<Result>(
  context: Context,
  key: ImportKey,
  work: (reportProgress: ReportProgress) => Promise<Result>,
): Promise<Result> {
  let saving = Promise.resolve();

  try {
    return await work((progress) => {
      saving = saving.then(() => saveProgress(context, key, progress)).catch(context.reportError);
    });
  } finally {
    await saving;
    await context.db
      .deleteFrom('bulletinImports')
      .where((row) => row.and(key))
      .execute();
  }
}

/** A server that is killed during an import leaves its row. */
export async function forgetBrokenOffImports({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('bulletinImports').where('updatedAt', '<', minutesAgo(clock, 60)).execute();
}

async function saveProgress({ db, clock }: Context, key: ImportKey, { done, total }: Progress) {
  const columns = { pagesRead: done, pageCount: total, updatedAt: clock.now() };

  await db
    .insertInto('bulletinImports')
    .values({ ...key, ...columns })
    .onConflict((conflict) => conflict.columns(['parishId', 'bulletinId']).doUpdateSet(columns))
    .execute();
}

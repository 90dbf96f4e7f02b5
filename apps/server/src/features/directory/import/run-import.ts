import type { ImportProgress, ImportReport } from '@parish/contract/office';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { inTransaction } from '../../../db/in-transaction';

export interface Connections {
  /** Stores the import: all of it, or none. */
  transaction: Context;
  /** Reads the parishes as they were, and writes progress where others can see it. */
  outside: Context;
}

// One import runs at a time: within a process by this queue, which bounds memory, and across
// processes by the lock.
const enqueue = pLimit(1);
const importLock = sql`hashtext('import directory')`;

/** Runs one of the publisher's imports once no other is running. */
export function runImport<Sheet>(
  context: Context,
  { dryRun }: { dryRun: boolean },
  read: () => Promise<Sheet>,
  work: (connections: Connections, sheet: Sheet) => Promise<ImportReport>,
): Promise<ImportReport> {
  return enqueue(async () => {
    const sheet = await read();

    try {
      const report = await onTwoConnections(context, async (connections) => {
        const { db } = connections.transaction;
        await sql`select pg_advisory_xact_lock(${importLock})`.execute(db);

        return work(connections, sheet);
      });

      if (!dryRun) await refreshStatistics(context);
      return report;
    } finally {
      await setProgress(context, { done: 0, total: 0 });
    }
  });
}

/** No import starts until the caller's transaction ends. False if one is already under way. */
export async function tryBlockImports(db: Database): Promise<boolean> {
  const lock = sql<boolean>`pg_try_advisory_xact_lock_shared(${importLock})`;
  const { isHeld } = await db.selectNoFrom(lock.as('isHeld')).executeTakeFirstOrThrow();

  return isHeld;
}

/** Otherwise PostgreSQL plans with the statistics from before the import until autovacuum runs. */
async function refreshStatistics({ db }: Context) {
  await sql`analyze parishes, directory_names, search_vocabulary, events, standing_notes`.execute(
    db,
  );
}

/** Both are taken before any lock. Later, saves that wait for the import may hold the whole pool. */
function onTwoConnections(
  context: Context,
  work: (connections: Connections) => Promise<ImportReport>,
) {
  return context.db.connection().execute((db) => {
    const outside = { ...context, db };

    return inTransaction(context, (transaction) => work({ transaction, outside }));
  });
}

/** Progress is kept in the database because the request may reach another copy of the server. */
export function getProgress({ db }: Context): Promise<ImportProgress> {
  return db.selectFrom('directoryProgress').selectAll().executeTakeFirstOrThrow();
}

/** Call it outside the import's transaction, or nobody sees it until the end. */
export async function setProgress({ db }: Context, progress: ImportProgress): Promise<void> {
  await db.updateTable('directoryProgress').set(progress).execute();
}

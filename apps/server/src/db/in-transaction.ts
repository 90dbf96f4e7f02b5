import type { Database } from './database';

/** Joins the caller's transaction, or opens one. `work` gets the context with `db` replaced. */
export function inTransaction<Context extends { db: Database }, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);

  return context.db.transaction().execute((db) => work({ ...context, db }));
}

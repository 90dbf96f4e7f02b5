import type { Context } from '../context';

/** Joins the caller's transaction, or opens one. */
export function inTransaction<Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);

  return context.db.transaction().execute((db) => work({ ...context, db }));
}

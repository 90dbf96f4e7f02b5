import { sql } from 'kysely';
import type { Context } from '../../../context';

/** A list with fewer is quick to scan. */
const manyRows = 500;

/**
 * Until autovacuum runs, PostgreSQL takes a newly filled list to be empty. It would scan the whole
 * list for each person in it, both in the rest of an import and when a message is sent.
 */
export async function refreshStatistics(
  { db }: Context,
  tables: ('users' | 'contacts' | 'memberships' | 'parishChoices' | 'groupChoices')[],
  addedRows: number,
): Promise<void> {
  if (addedRows < manyRows) return;

  await sql`analyze (skip_locked) ${sql.join(tables.map((name) => sql.table(name)))}`.execute(db);
}

import type { Insertable } from 'kysely';
import type { Database } from '../../../db/database';
import type { SpecialDays } from '../../../db/tables';

/** Columns that are left out stay as they are. */
export async function storeDay(db: Database, day: Insertable<SpecialDays>): Promise<void> {
  await db
    .insertInto('specialDays')
    .values(day)
    .onConflict((conflict) => conflict.columns(['parishId', 'date']).doUpdateSet(day))
    .execute();
}

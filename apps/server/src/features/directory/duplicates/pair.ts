import type { Selectable } from 'kysely';
import type { Database } from '../../../db/database';
import type { Parishes } from '../../../db/tables';
import { staffWork } from './parish-tables';

export interface Pair {
  duplicate: Selectable<Parishes> & { staffWork: string[] };
  kept: Selectable<Parishes>;
}

/** Until the transaction ends, neither parish changes or gains a row. Undefined if either is gone. */
export async function lockPair(
  db: Database,
  duplicateId: string,
  keptId: string,
): Promise<Pair | undefined> {
  const both = db.selectFrom('parishes').where('id', 'in', [duplicateId, keptId]);

  // The rows are read in a second query, which sees staff who were appointed during the wait.
  await both.select('id').orderBy('id').forUpdate().execute();
  const parishes = await both.selectAll().select(staffWork.as('staffWork')).execute();

  const duplicate = parishes.find(({ id }) => id === duplicateId);
  const kept = parishes.find(({ id }) => id === keptId);

  return duplicate && kept && { duplicate, kept };
}

import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { getParish } from '../../parishes/details/get-parish';

/** Records, or removes, the publisher's decision that two listings are different churches. */
export async function setDistinct(
  context: Context,
  id: string,
  otherId: string,
  distinct: boolean,
): Promise<void> {
  if (id === otherId) throw new Refusal('bad_input', 'A parish cannot be told apart from itself');
  await getParish(context, id);
  await getParish(context, otherId);

  if (distinct) return recordDistinct(context.db, id, otherId);

  await context.db
    .deleteFrom('distinctParishes')
    .where('parishId', 'in', [id, otherId])
    .where('otherId', 'in', [id, otherId])
    .execute();
}

/** Parishes marked as distinct from the duplicate are marked as distinct from the kept parish. */
export async function inheritDistinctions(db: Database, duplicateId: string, keptId: string) {
  const others = await db
    .selectFrom('distinctParishes')
    .select('otherId')
    .where('parishId', '=', duplicateId)
    .where('otherId', '!=', keptId)
    .execute();

  for (const { otherId } of others) await recordDistinct(db, keptId, otherId);
}

async function recordDistinct(db: Database, id: string, otherId: string) {
  await db
    .insertInto('distinctParishes')
    .values([
      { parishId: id, otherId },
      { parishId: otherId, otherId: id },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

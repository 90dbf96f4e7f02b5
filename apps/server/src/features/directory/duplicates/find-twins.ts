import type { Twin, TwinQuery } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { parishSummaryColumns } from '../../parishes/details/columns';
import { compareSites, likeliestFirst, sameAreaKm } from '../../parishes/likeness/likeness';
import { nearnessTo } from '../../parishes/places/position';

const mostShown = 5;

/**
 * Possible duplicates of a parish that is about to be added. Its position is only its ZIP's centre,
 * so a similar name or address anywhere in the area counts.
 */
export async function findTwins({ db }: Context, typed: TwinQuery): Promise<Twin[]> {
  const inArea = await db
    .selectFrom('parishes')
    .select([...parishSummaryColumns, 'street', 'lat', 'lng'])
    .select(sql<boolean>`closed_at is not null`.as('closed'))
    .where((eb) =>
      eb.or([
        eb(sql`left(postal_code, 5)`, '=', typed.postalCode.slice(0, 5)),
        eb(nearnessTo(typed), '<=', sameAreaKm),
      ]),
    )
    .execute();

  return inArea
    .map((parish) => ({ parish, ...compareSites({ ...typed, positionGiven: false }, parish) }))
    .filter(({ name, sameAddress }) => sameAddress || name !== 'different')
    .sort(likeliestFirst)
    .slice(0, mostShown)
    .map(({ parish }) => parish);
}

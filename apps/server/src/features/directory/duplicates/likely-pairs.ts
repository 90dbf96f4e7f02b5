import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { giveWay } from '../../../give-way';
import {
  compareSites,
  isLikelyDuplicate,
  likeliestFirst,
  nextDoorKm,
  sameAreaKm,
  siteColumns,
} from '../../parishes/likeness/likeness';
import { matchesWords } from '../../parishes/search/by-words';

/** Just over `nextDoorKm`, in degrees of latitude. */
const stripDegrees = nextDoorKm / 110;

/** Likeliest first. With words in `text`, those of which either parish matches them. */
export async function findLikelyPairs(context: Context, text: string) {
  const candidates = await findCandidates(context);
  const ids = candidates.flatMap(({ id, otherId }) => [id, otherId]);
  const rows = await context.db
    .selectFrom('parishes')
    .select(['id', ...siteColumns, matchesWords(text).as('isWanted')])
    .where('id', '=', anyOf(ids))
    .where('closedAt', 'is', null)
    .execute();
  const parishes = new Map(rows.map((row) => [row.id, row]));

  const pairs = [];

  for (const { id, otherId } of candidates) {
    const [one, other] = [parishes.get(id), parishes.get(otherId)];
    if (!one || !other || !(one.isWanted || other.isWanted)) continue;

    pairs.push({ id, otherId, ...compareSites(one, other) });
    await giveWay();
  }

  return pairs.filter(isLikelyDuplicate).sort(likeliestFirst);
}

/** The pairs worth comparing: next door to each other, or in one area with one number or name. */
async function findCandidates(context: Context) {
  const inOneArea = sql`a.region = b.region and (
    (a.point <-> b.point) <= ${sameAreaKm} or nullif(a.zip, '') = b.zip
  )`;

  // Neighbours lie in one strip of latitude or in two that touch. Joining on that is several times
  // quicker than asking the index about each parish.
  const pairs = sql<{ id: string; otherId: string }>`
    with listings as (
      select id, point, region, search_name, left(postal_code, 5) as zip,
        nullif(split_part(street, ' ', 1), '') as house_number,
        floor(lat / ${stripDegrees})::int as strip
      from parishes
    )
    select a.id, b.id as other_id
    from listings a, unnest(array[a.strip - 1, a.strip, a.strip + 1]) as beside, listings b
    where a.id < b.id and b.strip = beside and (a.point <-> b.point) <= ${nextDoorKm}
    union
    select a.id, b.id from listings a, listings b
    where a.id < b.id and a.house_number = b.house_number and ${inOneArea}
    union
    select a.id, b.id from listings a, listings b
    where a.id < b.id and a.search_name = b.search_name and ${inOneArea}
    except
    select parish_id, other_id from distinct_parishes
    order by 1, 2
  `;

  return inTransaction(context, async ({ db }) => {
    // PostgreSQL expects millions of pairs, and would take longer to compile this than to run it.
    await sql`set local jit = off`.execute(db);

    return (await pairs.execute(db)).rows;
  });
}

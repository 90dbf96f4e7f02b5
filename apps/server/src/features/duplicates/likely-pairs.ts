import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { matchesWords } from '../parishes/search/by-words';
import {
  compareSites,
  isLikelyDuplicate,
  likeliestFirst,
  nextDoorKm,
  sameAreaKm,
  siteColumns,
} from './likeness';

/** Likeliest first. With words in `text`, those of which either parish matches them. */
export async function findLikelyPairs(db: Database, text: string) {
  const candidates = await findCandidates(db);
  const ids = candidates.flatMap(({ id, otherId }) => [id, otherId]);
  const rows = await db
    .selectFrom('parishes')
    .select(['id', ...siteColumns, matchesWords(text).as('isWanted')])
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  const parishes = new Map(rows.map((row) => [row.id, row]));

  const pairs = candidates.flatMap(({ id, otherId }) => {
    const [one, other] = [parishes.get(id), parishes.get(otherId)];
    if (!one || !other || !(one.isWanted || other.isWanted)) return [];

    return { id, otherId, ...compareSites(one, other) };
  });

  return pairs.filter(isLikelyDuplicate).sort(likeliestFirst);
}

/** The pairs worth comparing: next door to each other, or in one area with one number or name. */
async function findCandidates(db: Database) {
  const inOneArea = sql`a.region = b.region and (
    (a.point <-> b.point) <= ${sameAreaKm} or nullif(a.zip, '') = b.zip
  )`;

  const { rows } = await sql<{ id: string; otherId: string }>`
    with open as not materialized (
      select id, point, region, search_name, left(postal_code, 5) as zip,
        nullif(split_part(street, ' ', 1), '') as house_number
      from parishes
      where closed_at is null
    )
    select a.id, b.id as other_id from open a, open b
    where a.id < b.id and b.point <@ cube_enlarge(a.point, ${nextDoorKm}, 3)
    union
    select a.id, b.id from open a, open b
    where a.id < b.id and a.house_number = b.house_number and ${inOneArea}
    union
    select a.id, b.id from open a, open b
    where a.id < b.id and a.search_name = b.search_name and ${inOneArea}
    except
    select parish_id, other_id from distinct_parishes
    order by 1, 2
  `.execute(db);

  return rows;
}

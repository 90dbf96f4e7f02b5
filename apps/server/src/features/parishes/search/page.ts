import { limits, type FoundParish, type FoundParishes } from '@parish/contract';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../db/database';
import { parishSummaryColumns } from '../details/columns';
import { distanceKmFrom, nearnessTo, type Position } from '../places/position';

/** What every kind of search is given. */
export interface Search {
  db: Database;
  /** Where the user is. Distances are measured from here. */
  position: Position | undefined;
  /** The position or, without one, that of a favorite parish. Matches near it come first. */
  origin: Position | undefined;
  /** How many sites the earlier pages have covered. */
  offset: number;
}

export const nothingFound: FoundParishes = { parishes: [], nextCursor: null };

export type Sites = ReturnType<typeof selectSites>;

/** A site is an open parish at its own address, or one of its other churches. */
export function selectSites(db: Database) {
  return db.selectFrom('searchSites').where('closedAt', 'is', null);
}

export function selectNearest(search: Search, centre: Position): Sites {
  return selectSites(search.db).where(isAmongNearest(search, centre)).orderBy(nearnessTo(centre));
}

/**
 * True of enough sites to reach the end of the page. They are chosen apart from the page's order
 * because the index gives the nearest only when nothing else, such as the id, is sorted by.
 */
export function isAmongNearest({ db, offset }: Search, centre: Position) {
  const nearest = selectSites(db)
    .select('id')
    .orderBy(nearnessTo(centre))
    .fetch(offset + limits.searchResults + 1, 'with ties');

  return sql<boolean>`id = any(array${nearest})`;
}

/**
 * One page of sites that are already in order. Each parish is listed once, at its best site.
 * Without the user's position, distances are from `centre`, if there is one.
 */
export async function readPage(
  search: Search,
  sites: Sites,
  centre?: Position,
): Promise<FoundParishes> {
  const rows = await readSites(search, sites.orderBy('id'), search.position ?? centre);
  const parishes = new Map<string, FoundParish>();

  for (const row of rows.slice(0, limits.searchResults)) {
    const { id, parish, distanceKm, wasListed, street, ...church } = row;
    if (wasListed || parishes.has(parish.id)) continue;

    parishes.set(parish.id, {
      ...parish,
      church: id === parish.id ? undefined : { ...church, street: street ?? '' },
      distanceKm: distanceKm ?? undefined,
    });
  }

  const hasMore = rows.length > limits.searchResults;

  return {
    parishes: [...parishes.values()],
    nextCursor: hasMore ? String(search.offset + limits.searchResults) : null,
  };
}

/** Reads one more than a page holds, which shows whether there is another page. */
function readSites({ db, offset }: Search, sites: Sites, from: Position | undefined) {
  const parish = db
    .selectFrom('parishes')
    .select(parishSummaryColumns)
    .select('street')
    .where('id', '=', sql.ref<string>('parishId'));
  const churchStreet = db
    .selectFrom('churches')
    .select('street')
    .where('id', '=', sql.ref<string>('searchSites.id'));
  const distanceKm: RawBuilder<number | null> = from ? distanceKmFrom(from) : sql.lit(null);
  const earlierPages = sites.select('parishId').limit(offset);
  const wasListed =
    offset > 0 ? sql<boolean>`parish_id in ${earlierPages}` : sql.lit<boolean>(false);

  return sites
    .select(['id', 'name', 'city', 'region', jsonObjectFrom(parish).as('parish')])
    .select([churchStreet.as('street'), distanceKm.as('distanceKm'), wasListed.as('wasListed')])
    .$narrowType<Record<'name' | 'city' | 'region' | 'parish', NotNull>>()
    .offset(offset)
    .limit(limits.searchResults + 1)
    .execute();
}

import type { Church, NearbyOccurrence } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { parishSummaryColumns } from '../../parishes/details/columns';
import { selectChurches } from '../../parishes/details/select-churches';
import type { Site } from '../../parishes/likeness/likeness';
import { type Circle, distanceKmFrom, isWithin } from '../../parishes/places/position';

/** A church in reach. At a parish's own address, `church` is null. */
export interface NearbySite extends Site, Pick<NearbyOccurrence, 'parish' | 'distanceKm'> {
  church: Church | null;
  /** The parishes that the publisher has said are not this one. */
  distinctIds: string[];
}

export async function findSites(db: Database, circle: Circle): Promise<NearbySite[]> {
  const pointOfChurch = sql`globe_point(lat, lng)`;
  const churches = await selectChurches(db)
    .select(['parishId', distanceKmFrom(circle, pointOfChurch).as('distanceKm')])
    .where(isWithin(circle, pointOfChurch))
    .execute();

  const parishes = await findParishes(
    db,
    circle,
    churches.map(({ parishId }) => parishId),
  );
  const sites: NearbySite[] = [];

  for (const row of parishes) {
    const { distinctIds, timesConfirmedAt, timesListedAt } = row;
    const parish = {
      ...row,
      timesConfirmedAt: timesConfirmedAt?.toISOString() ?? null,
      timesListedAt: timesListedAt?.toISOString() ?? null,
    };

    if (row.distanceKm <= circle.radiusKm) sites.push({ ...row, parish, church: null });

    for (const church of churches.filter(({ parishId }) => parishId === parish.id)) {
      sites.push({ ...church, parish, church, distinctIds });
    }
  }
  return sites;
}

/** Those within the circle, and those with these ids, which have another church within it. */
function findParishes(db: Database, circle: Circle, ids: string[]) {
  const distinctIds = sql<string[]>`array(
    select other_id from distinct_parishes where parish_id = parishes.id
  )`;

  return db
    .selectFrom('parishes')
    .select([...parishSummaryColumns, 'street', 'lat', 'lng', 'positionGiven', 'phone'])
    .select(['timesConfirmedAt', 'timesListedAt', distinctIds.as('distinctIds')])
    .select(distanceKmFrom(circle).as('distanceKm'))
    .where(({ eb, or }) => or([isWithin(circle), eb('id', '=', anyOf(ids))]))
    .where('closedAt', 'is', null)
    .execute();
}

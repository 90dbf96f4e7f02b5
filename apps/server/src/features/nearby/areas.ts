import type { Church, NearbyOccurrence } from '@parish/contract';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { parishSummaryColumns } from '../parishes/columns';
import type { Position } from '../parishes/position';

/** The churches within reach that share a clock and a calendar. */
export interface Area {
  timezone: string;
  calendarRegion: CalendarRegion;
  parishIds: string[];
  /** Those that are not at their parish's own address. */
  churches: Church[];
  /** By the church's id or, at a parish's own address, by the parish's. */
  sites: Map<string, Pick<NearbyOccurrence, 'parish' | 'distanceKm'>>;
}

/** One area, unless the circle crosses the border of a time zone or a calendar region. */
export async function findAreas(db: Database, centre: Position, radiusKm: number): Promise<Area[]> {
  const areas = new Map<string, Area>();

  for (const { church, distanceKm, ...parish } of await findSites(db, centre, radiusKm)) {
    const { timezone, calendarRegion } = parish;
    const key = `${timezone} ${calendarRegion}`;
    const area = areas.get(key) ?? emptyArea(timezone, calendarRegion);
    areas.set(key, area);

    const timesConfirmedAt = parish.timesConfirmedAt?.toISOString() ?? null;
    area.sites.set(church?.id ?? parish.id, {
      parish: { ...parish, timesConfirmedAt },
      distanceKm,
    });
    area.parishIds.push(parish.id);
    if (church) area.churches.push(church);
  }

  return [...areas.values()];
}

function emptyArea(timezone: string, calendarRegion: CalendarRegion): Area {
  return { timezone, calendarRegion, parishIds: [], churches: [], sites: new Map() };
}

function findSites(db: Database, { lat, lng }: Position, radiusKm: number) {
  const sites = sql<{ parishId: string; church: Church | null }>`(
    select id as parish_id, null::jsonb as church, point from parishes
    union all
    select parish_id, to_jsonb(churches), globe_point(lat, lng) from churches
  )`;
  const centre = sql`globe_point(${lat}, ${lng})`;
  const km = sql<number>`surface_km(sites.point, ${centre})`;

  // The indexes know boxes, not circles.
  const isInBox = sql<boolean>`sites.point <@ cube_enlarge(${centre}, ${radiusKm}, 3)`;

  return db
    .selectFrom(sites.as('sites'))
    .innerJoin('parishes', 'parishes.id', 'sites.parishId')
    .select([...parishSummaryColumns, 'street', 'timesConfirmedAt', 'church'])
    .select(sql<number>`round(${km} * 100) / 100`.as('distanceKm'))
    .where(isInBox)
    .where(km, '<=', radiusKm)
    .execute();
}

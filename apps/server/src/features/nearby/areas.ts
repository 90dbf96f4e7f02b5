import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { prepare, type Given } from '../../db/prepared';
import { distanceKmFrom, pointAt, type Position } from '../parishes/position';

export interface Circle extends Position {
  radiusKm: number;
}

/** The churches of a circle that share a clock and a calendar. */
export interface Area {
  timezone: string;
  calendarRegion: CalendarRegion;
}

/** One area, unless the circle crosses the border of a time zone or a calendar region. */
export const findAreas = prepare((db, given: Given<Circle>) =>
  db
    .selectFrom(selectSites(db, given).as('sites'))
    .select(['timezone', 'calendarRegion'])
    .distinct(),
);

/** The churches within the circle. At a parish's own address, `churchId` is null. */
export function selectSites(db: Database, given: Given<Circle>) {
  const everySite = sql<Area & { parishId: string; churchId: string | null }>`(
    select id as parish_id, null as church_id, region, timezone, calendar_region, point
    from parishes
    union all
    select parish_id, churches.id, parishes.region, timezone, calendar_region,
      globe_point(churches.lat, churches.lng)
    from churches join parishes on parishes.id = parish_id
  )`;
  const position = { lat: given('lat'), lng: given('lng') };
  const centre = pointAt(position);
  const km = sql<number>`surface_km(point, ${centre})`;

  // The indexes know boxes, not circles.
  const isInBox = sql<boolean>`point <@ (select cube_enlarge(${centre}, ${given('radiusKm')}, 3))`;

  // Staff seldom name the language that everyone expects.
  const usualLanguage = sql<string>`case region when 'PR' then 'es' else 'en' end`;

  return db
    .selectFrom(everySite.as('everySite'))
    .select(['parishId', 'churchId', 'timezone', 'calendarRegion'])
    .select(distanceKmFrom(position).as('distanceKm'))
    .select(usualLanguage.as('usualLanguage'))
    .where(isInBox)
    .where(km, '<=', given('radiusKm'));
}

import { sql } from 'kysely';

export interface Position {
  lat: number;
  lng: number;
}

export function isSamePosition(a: Position, b: Position): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

export interface Circle extends Position {
  radiusKm: number;
}

const pointOfParish = sql`point`;

/** Kilometres from a position to the parish, as the crow flies, to the nearest ten metres. */
export function distanceKmFrom(position: Position, point = pointOfParish) {
  return sql<number>`round(surface_km(${point}, ${pointAt(position)}) * 100) / 100`;
}

/** Sorts parishes as `distanceKmFrom` would, but straight from the index. */
export function nearnessTo(position: Position) {
  return sql<number>`point <-> ${pointAt(position)}`;
}

/** The first test is there for the index, which can search a box but not a circle. */
export function isWithin(circle: Circle, point = pointOfParish) {
  const centre = pointAt(circle);

  return sql<boolean>`(
    ${point} <@ cube_enlarge(${centre}, ${circle.radiusKm}, 3)
    and surface_km(${point}, ${centre}) <= ${circle.radiusKm}
  )`;
}

export function pointAt({ lat, lng }: Position) {
  return sql`globe_point(${lat}, ${lng})`;
}

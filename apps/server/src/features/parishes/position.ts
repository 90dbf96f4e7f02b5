import { sql } from 'kysely';

export interface Position {
  lat: number;
  lng: number;
}

/** Kilometres from a position to the parish, as the crow flies, to the nearest ten metres. */
export function distanceKmFrom({ lat, lng }: Position) {
  return sql<number>`round(surface_km(point, globe_point(${lat}, ${lng})) * 100) / 100`;
}

/** Sorts parishes as `distanceKmFrom` would, but straight from the index. */
export function nearnessTo({ lat, lng }: Position) {
  return sql<number>`point <-> globe_point(${lat}, ${lng})`;
}

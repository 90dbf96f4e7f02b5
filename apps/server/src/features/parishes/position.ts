import { sql } from 'kysely';
import type { Operand } from '../../db/prepared';

export interface Position {
  lat: number;
  lng: number;
}

export function isSamePosition(a: Position, b: Position): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

export type PositionOperand = Record<keyof Position, Operand<number>>;

/** Kilometres from a position to the parish, as the crow flies, to the nearest ten metres. */
export function distanceKmFrom(position: PositionOperand) {
  return sql<number>`round(surface_km(point, ${pointAt(position)}) * 100) / 100`;
}

/** Sorts parishes as `distanceKmFrom` would, but straight from the index. */
export function nearnessTo(position: PositionOperand) {
  return sql<number>`point <-> ${pointAt(position)}`;
}

/** As a subquery it is worked out once, and not for each parish. */
export function pointAt({ lat, lng }: PositionOperand) {
  return sql`(select globe_point(${lat}, ${lng}))`;
}

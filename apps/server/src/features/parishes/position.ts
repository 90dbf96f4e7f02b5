import { sql } from 'kysely';
import type { Operand } from '../../db/prepared';

export interface Position {
  lat: number;
  lng: number;
}

export type PositionOperand = Record<keyof Position, Operand<number>>;

/** Kilometres from a position to the parish, as the crow flies, to the nearest ten metres. */
export function distanceKmFrom({ lat, lng }: PositionOperand) {
  return sql<number>`round(surface_km(point, globe_point(${lat}, ${lng})) * 100) / 100`;
}

/** Sorts parishes as `distanceKmFrom` would, but straight from the index. */
export function nearnessTo({ lat, lng }: PositionOperand) {
  return sql<number>`point <-> globe_point(${lat}, ${lng})`;
}

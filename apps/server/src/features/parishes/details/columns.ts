import type { Parish } from '@parish/contract';
import type { ListedParish } from '@parish/contract/office';
import { sql } from 'kysely';

export const parishSummaryColumns = [
  'id',
  'name',
  'city',
  'region',
  'postalCode',
  'timezone',
  'calendarRegion',
] as const;

export const parishColumns = [
  ...parishSummaryColumns,
  'street',
  'lat',
  'lng',
  'phone',
  'email',
  'website',
  'givingUrl',
] as const;

export type ParishColumns = Pick<Parish, (typeof parishColumns)[number]>;

export const staffCount = sql<number>`(select count(*)::int from grants where parish_id = parishes.id)`;

export const memberCount = sql<number>`(select count(*)::int from favorites where parish_id = parishes.id)`;

/** The row of `parishes` that a query has joined, as one value. */
export const listedParish = sql<ListedParish>`json_build_object(
  'id', parishes.id,
  'name', parishes.name,
  'street', parishes.street,
  'city', parishes.city,
  'region', parishes.region,
  'postalCode', parishes.postal_code,
  'phone', parishes.phone,
  'website', parishes.website
)`;

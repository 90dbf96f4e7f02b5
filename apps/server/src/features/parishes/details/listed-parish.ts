import type { ListedParish } from '@parish/contract/office';
import { sql } from 'kysely';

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

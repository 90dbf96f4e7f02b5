import type { Database } from '../../../db/database';

export const churchColumns = [
  'id',
  'name',
  'street',
  'city',
  'region',
  'postalCode',
  'lat',
  'lng',
  'version',
] as const;

export function selectChurches(db: Database) {
  return db.selectFrom('churches').select(churchColumns).orderBy('name');
}

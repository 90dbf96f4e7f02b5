import type { Parish } from '@parish/contract';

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
  'website',
  'givingUrl',
] as const;

export type ParishColumns = Pick<Parish, (typeof parishColumns)[number]>;

import type { Parish, ParishSummary } from '@parish/contract';

export function placeOf(parish: ParishSummary) {
  return `${parish.city}, ${parish.region}`;
}

export function addressOf(parish: Parish) {
  return `${parish.street}, ${placeOf(parish)} ${parish.postalCode}`;
}

import type { Church, Parish, ParishSummary } from '@parish/contract';

export function placeOf({ city, region }: ParishSummary | Church) {
  return `${city}, ${region}`;
}

export function addressOf(church: Parish | Church) {
  return `${church.street}, ${placeOf(church)} ${church.postalCode}`;
}

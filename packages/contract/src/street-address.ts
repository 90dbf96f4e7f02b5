import type { Church } from './churches';

type Address = Pick<Church, 'street' | 'city' | 'region' | 'postalCode'>;

export function placeOf({ city, region }: Pick<Address, 'city' | 'region'>) {
  return `${city}, ${region}`;
}

export function addressOf(church: Address) {
  return `${church.street}, ${placeOf(church)} ${church.postalCode}`;
}

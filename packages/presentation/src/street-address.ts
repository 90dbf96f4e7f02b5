import type { Church } from '@parish/contract';

type Address = Pick<Church, 'street' | 'city' | 'region' | 'postalCode'>;

// A parish from an imported directory may lack its street, city or ZIP.

export function placeOf({ city, region }: Pick<Address, 'city' | 'region'>) {
  return [city, region].filter(Boolean).join(', ');
}

export function addressOf(church: Address) {
  return [church.street, `${placeOf(church)} ${church.postalCode}`.trim()]
    .filter(Boolean)
    .join(', ');
}

import type { DirectoryEntry } from '@parish/contract/office';

/** A directory may have left out the street, the city or the ZIP. */
export function addressLine({ street, city, region, postalCode }: DirectoryEntry): string {
  return [street, city, `${region} ${postalCode}`.trim()].filter(Boolean).join(', ');
}

/** "St. Mary, Springfield". A parish from an imported directory may lack its city. */
export function nameWithCity({ name, city }: { name: string; city: string }): string {
  return city ? `${name}, ${city}` : name;
}

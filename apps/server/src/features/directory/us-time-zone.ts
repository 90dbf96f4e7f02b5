import timeZoneAt from '@photostructure/tz-lookup';

const zonesOfUnitedStates = [
  /^America\/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix|Los_Angeles)$/,
  /^America\/(Indiana|Kentucky|North_Dakota)\//,
  /^America\/(Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|Puerto_Rico|St_Thomas)$/,
  /^Pacific\/(Honolulu|Guam|Saipan|Pago_Pago)$/,
];

const degreesAway = [0.05, 0.1, 0.2, 0.4, 0.8];

/**
 * The library's map is so coarse that it gives Calais, Maine, the time of New Brunswick.
 * So where it names a foreign zone, the nearest one of the United States is taken, if any is near.
 */
export function usTimeZoneAt(lat: number, lng: number): string {
  const zone = timeZoneAt(lat, lng);
  if (isOfUnitedStates(zone)) return zone;

  const nearestFirst = degreesAway.flatMap((degrees) => [
    timeZoneAt(Math.max(lat - degrees, -90), lng),
    timeZoneAt(Math.min(lat + degrees, 90), lng),
    timeZoneAt(lat, Math.max(lng - degrees, -180)),
    timeZoneAt(lat, Math.min(lng + degrees, 180)),
  ]);

  return nearestFirst.find(isOfUnitedStates) ?? zone;
}

function isOfUnitedStates(zone: string): boolean {
  return zonesOfUnitedStates.some((names) => names.test(zone));
}

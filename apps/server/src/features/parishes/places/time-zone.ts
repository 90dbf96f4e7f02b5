import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import type { Position } from './position';

// By default the library keeps every piece of border that it has ever read from disk.
setCache({ store: new LRUCache<string, object>({ max: 500 }) });

const zonesOfUnitedStates = [
  /^America\/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix|Los_Angeles)$/,
  /^America\/(Indiana|Kentucky|North_Dakota)\//,
  /^America\/(Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|Puerto_Rico|St_Thomas)$/,
  /^Pacific\/(Honolulu|Guam|Saipan|Pago_Pago)$/,
];

export function timeZoneAt({ lat, lng }: Position): string {
  const [zone = 'Etc/GMT'] = find(lat, lng);

  return zone;
}

export function isInUnitedStates(position: Position): boolean {
  const zone = timeZoneAt(position);

  return zonesOfUnitedStates.some((names) => names.test(zone));
}

/** A zone that was derived from the position is derived again. One set by hand is kept. */
export function timeZoneAfterMove(zone: string, from: Position, to: Position): string {
  return zone === timeZoneAt(from) ? timeZoneAt(to) : zone;
}

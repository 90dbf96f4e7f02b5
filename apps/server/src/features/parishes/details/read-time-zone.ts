import { Temporal } from 'temporal-polyfill';
import { Refusal } from '../../../refusal';

export function readTimeZone(name: string): string {
  const refusal = new Refusal('bad_input', 'timezone must name a place, such as America/Chicago');

  // "EST" and "-05:00" are zones too, but would put every Mass an hour out all summer.
  if (!name.includes('/')) throw refusal;

  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId;
  } catch {
    throw refusal;
  }
}

import type { Parish, ParishDetails } from '@parish/contract';
import { Temporal } from 'temporal-polyfill';
import type { z } from 'zod';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { addParish } from './add-parish';
import { stateNames } from './states';

type Details = z.output<typeof ParishDetails>;

export function createParish(context: Context, details: Details): Promise<Parish> {
  return addParish(context, {
    ...details,
    region: readRegion(details),
    timezone: readTimeZone(details.timezone),
  });
}

function readRegion({ region, calendarRegion }: Details): string {
  const isAbroad = calendarRegion === 'general';
  const typed = region.toUpperCase();

  for (const [code, name] of Object.entries(stateNames)) {
    if (typed === code || typed === name.toUpperCase()) return code;
  }
  if (isAbroad) return region;

  throw new Refusal(
    'bad_input',
    'region must be a state, such as Texas or TX, unless calendarRegion is general',
  );
}

function readTimeZone(name: string): string {
  const refusal = new Refusal('bad_input', 'timezone must name a place, such as America/Chicago');

  // "EST" and "-05:00" are zones too, but would put every Mass an hour out all summer.
  if (!name.includes('/')) throw refusal;

  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId;
  } catch {
    throw refusal;
  }
}

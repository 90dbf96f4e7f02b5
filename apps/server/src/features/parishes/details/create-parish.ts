import type { Parish, ParishDetails } from '@parish/contract';
import type { z } from 'zod';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { stateCodeOf } from '../../../text/states';
import { addParish } from './add-parish';
import { readTimeZone } from './read-time-zone';

type Details = z.output<typeof ParishDetails>;

export function createParish(context: Context, details: Details): Promise<Parish> {
  return addParish(context, {
    ...details,
    region: readRegion(details),
    timezone: readTimeZone(details.timezone),
  });
}

export function readRegion({ region, calendarRegion }: Details): string {
  const isAbroad = calendarRegion === 'general';
  const code = stateCodeOf(region);

  if (code) return code;
  if (isAbroad) return region;

  throw new Refusal(
    'bad_input',
    'region must be a state, such as Texas or TX, unless calendarRegion is general',
  );
}

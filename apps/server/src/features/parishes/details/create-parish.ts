import type { Parish, ParishDetails } from '@parish/contract';
import { calendarRegionOfState } from '@parish/liturgy/calendar';
import { Temporal } from 'temporal-polyfill';
import type { z } from 'zod';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { searchColumnsOf } from '../../../text/search-words';
import { stateCodeOf } from '../../../text/states';
import { isAtCentreOfAnyZip } from '../places/zip-centres';
import type { ParishColumns } from './columns';
import { getParish } from './get-parish';
import { giveShortNames } from './short-names';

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
    'The state must be one such as Texas or TX, unless the parish follows the General Roman Calendar',
  );
}

type OptionalField = 'id' | 'calendarRegion' | 'phone' | 'email' | 'website' | 'givingUrl';

export type NewParish = Omit<ParishColumns, OptionalField> &
  Partial<Pick<ParishColumns, OptionalField>> &
  Pick<Details, 'colour'>;

export async function addParish(context: Context, parish: NewParish): Promise<Parish> {
  const calendarRegion = parish.calendarRegion ?? calendarRegionOfState(parish.region);
  const positionGiven = !(await isAtCentreOfAnyZip(context.db, parish));

  return inTransaction(context, async (transaction) => {
    const { id } = await transaction.db
      .insertInto('parishes')
      .values({ ...parish, ...searchColumnsOf(parish), calendarRegion, positionGiven })
      .returning('id')
      .executeTakeFirstOrThrow();
    await giveShortNames(transaction.db, [{ ...parish, id }]);

    return getParish(transaction, id);
  });
}

export function readTimeZone(name: string): string {
  const refusal = new Refusal(
    'bad_input',
    'The time zone must name a place, such as America/Chicago',
  );

  // "EST" and "-05:00" are zones too, but would put every Mass an hour out all summer.
  if (!name.includes('/')) throw refusal;

  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId;
  } catch {
    throw refusal;
  }
}

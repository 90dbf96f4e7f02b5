import type { Parish } from '@parish/contract';
import { calendarRegionOfState } from '@parish/liturgy/calendar';
import type { Context } from '../../../context';
import { searchColumnsOf } from '../../../text/search-words';
import { isAtCentreOfAnyZip } from '../places/zip-centres';
import type { ParishColumns } from './columns';
import { getParish } from './get-parish';

type OptionalField = 'id' | 'calendarRegion' | 'phone' | 'website' | 'givingUrl';

export type NewParish = Omit<ParishColumns, OptionalField> &
  Partial<Pick<ParishColumns, OptionalField>>;

export async function addParish(context: Context, parish: NewParish): Promise<Parish> {
  const calendarRegion = parish.calendarRegion ?? calendarRegionOfState(parish.region);
  const positionGiven = !(await isAtCentreOfAnyZip(context.db, parish));

  const { id } = await context.db
    .insertInto('parishes')
    .values({
      ...parish,
      ...searchColumnsOf(parish),
      calendarRegion,
      positionGiven,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  return getParish(context, id);
}

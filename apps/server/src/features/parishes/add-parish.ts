import type { Parish } from '@parish/contract';
import { calendarRegionOfState } from '@parish/liturgy/calendar';
import type { Context } from '../../context';
import { directoryKeyOf } from '../directory/directory-key';
import { parishColumns } from './columns';
import { searchColumnsOf } from './search/words';

type OptionalField = 'id' | 'calendarRegion' | 'phone' | 'website' | 'givingUrl';

export type NewParish = Omit<Parish, OptionalField | 'churches' | 'timesConfirmedAt'> &
  Partial<Pick<Parish, OptionalField>>;

export async function addParish({ db }: Context, parish: NewParish): Promise<Parish> {
  const calendarRegion = parish.calendarRegion ?? calendarRegionOfState(parish.region);

  const added = await db
    .insertInto('parishes')
    .values({
      ...parish,
      ...searchColumnsOf(parish),
      calendarRegion,
      directoryKey: directoryKeyOf(parish),
    })
    .returning(parishColumns)
    .executeTakeFirstOrThrow();

  return { ...added, churches: [], timesConfirmedAt: null };
}

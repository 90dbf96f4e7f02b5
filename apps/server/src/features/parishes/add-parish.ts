import type { Parish } from '@parish/contract';
import { calendarRegionOfState } from '@parish/liturgy/calendar';
import type { Context } from '../../context';
import { parishColumns } from './columns';
import { searchColumnsOf } from './search/words';

type OptionalField = 'id' | 'calendarRegion' | 'phone' | 'website' | 'givingUrl';

export type NewParish = Omit<Parish, OptionalField> & Partial<Pick<Parish, OptionalField>>;

export function addParish({ db }: Context, parish: NewParish): Promise<Parish> {
  const calendarRegion = parish.calendarRegion ?? calendarRegionOfState(parish.region);

  return db
    .insertInto('parishes')
    .values({ ...parish, ...searchColumnsOf(parish), calendarRegion })
    .returning(parishColumns)
    .executeTakeFirstOrThrow();
}

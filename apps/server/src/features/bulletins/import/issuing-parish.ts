import { dateInZone } from '@parish/presentation';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import type { IssuingParish } from '../pieces/masthead';

export async function getIssuingParish(context: Context, parishId: string): Promise<IssuingParish> {
  const { name, timezone, calendarRegion } = await getParish(context, parishId);

  return { name, calendarRegion, today: dateInZone(context.clock.now(), timezone) };
}

import { wallTimeAt } from '@parish/contract';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';

/** The start of today on the parish's clock. Staff are not asked about anything before it. */
export async function thisMorningAt(context: Context, parishId: string) {
  const { timezone } = await getParish(context, parishId);
  const today = wallTimeAt(context.clock.now(), timezone).slice(0, 10);

  return { thisMorning: `${today}T00:00`, timezone };
}

import type { Telling } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { getParish } from '../../parishes/details/get-parish';
import { feastOn } from '../events/feasts';
import { storeDay } from './store-day';

export async function recordTelling(
  context: Context,
  parishId: string,
  date: string,
  { messageId, version }: Telling,
): Promise<void> {
  const { calendarRegion } = await getParish(context, parishId);
  const { sentAt } = await context.db
    .selectFrom('messages')
    .select('sentAt')
    .where('id', '=', messageId)
    .where('parishId', '=', parishId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This parish sent no such message'));

  await storeDay(context.db, {
    parishId,
    date: feastOn(date, calendarRegion)?.date ?? date,
    toldAt: sentAt,
    toldVersion: version,
  });
}

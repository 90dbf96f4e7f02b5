import type { SentMessage, ToldSheet } from '@parish/contract';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import { feastOn } from '../events/feasts';
import { storeDay } from './store-day';

/** A message that went only to groups has not told the parish. */
export async function recordTelling(
  context: Context,
  message: SentMessage,
  { sheetDate, sheetVersion }: ToldSheet,
): Promise<void> {
  const { parishId, alsoTo, sentAt } = message;
  if ([message, ...alsoTo].every(({ groupId }) => groupId !== null)) return;

  const { calendarRegion } = await getParish(context, parishId);

  await storeDay(context.db, {
    parishId,
    date: feastOn(sheetDate, calendarRegion)?.date ?? sheetDate,
    toldAt: sentAt,
    toldVersion: sheetVersion,
  });
}

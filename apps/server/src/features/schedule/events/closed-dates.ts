import { addDays } from '@parish/liturgy/dates';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { type Span, spanOfDates } from './span';

/** By parish. It takes in the day after the span, into which an overnight event may run. */
export async function loadClosedDates(db: Database, parishIds: string[], { first, last }: Span) {
  const rows = await db
    .selectFrom('specialDays')
    .select(['parishId', 'date'])
    .where('parishId', '=', anyOf(parishIds))
    .where('date', '>=', first.slice(0, 10))
    .where('date', '<=', addDays(last.slice(0, 10), 1))
    .where('closed', '=', true)
    .orderBy('date')
    .execute();

  const byParish = Map.groupBy(rows, ({ parishId }) => parishId);

  return new Map([...byParish].map(([id, days]) => [id, days.map(({ date }) => date)]));
}

/** The closed dates on which something that starts and ends at these wall times would run. */
export async function closedDatesDuring(
  db: Database,
  parishId: string,
  start: string,
  end: string,
) {
  const date = start.slice(0, 10);
  const closed = await loadClosedDates(db, [parishId], spanOfDates(date, date));

  return (closed.get(parishId) ?? []).filter((each) => each <= end);
}

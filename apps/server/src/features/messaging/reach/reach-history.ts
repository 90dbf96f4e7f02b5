import { wallTimeAt } from '@parish/contract';
import type { ReachHistory } from '@parish/contract/office';
import { addDays } from '@parish/liturgy/dates';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import { countReach } from './count-reach';

const daysShown = 365;

export async function getReachHistory(context: Context, parishId: string): Promise<ReachHistory> {
  const { timezone } = await getParish(context, parishId);
  const date = todayIn(context, timezone);

  const earlier = await context.db
    .selectFrom('reachCounts')
    .select(['date', 'people', 'push', 'email', 'sms'])
    .where('parishId', '=', parishId)
    .where('date', '>=', addDays(date, -daysShown))
    .where('date', '<', date)
    .orderBy('date')
    .execute();

  return { today: { date, ...(await countReach(context, { parishId, groupId: null })) }, earlier };
}

/** Run every hour, this counts each parish that has staff once a day, soon after its midnight. */
export async function recordReach(context: Context): Promise<void> {
  const { db } = context;

  const parishes = await db
    .selectFrom('parishes')
    .select(['id', 'timezone'])
    .select(({ selectFrom }) =>
      selectFrom('reachCounts')
        .select(({ fn }) => fn.max('date').as('date'))
        .whereRef('parishId', '=', 'parishes.id')
        .as('lastCounted'),
    )
    .where('id', 'in', db.selectFrom('grants').select('parishId'))
    .execute();

  for (const { id, timezone, lastCounted } of parishes) {
    const date = todayIn(context, timezone);
    if (lastCounted === date) continue;

    const reach = await countReach(context, { parishId: id, groupId: null });
    await db
      .insertInto('reachCounts')
      .values({ parishId: id, date, ...reach })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

function todayIn({ clock }: Context, timezone: string): string {
  return wallTimeAt(clock.now(), timezone).slice(0, 10);
}

import { limits, wallTimeAt, type NextStartsQuery, type StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import { giveWay } from '../../../give-way';
import { getParish } from '../../parishes/details/get-parish';
import { checkRule } from './check-event';
import { startOfYesterday } from './ends-by';
import { nextStarts, type Series } from './recurrence';
import { selectEvents, toStaffEvent } from './stored-event';

const previewedStarts = 5;

/** The repeating events that still have a date to come, Masses first. */
export async function listSeries(context: Context, parishId: string): Promise<StaffEvent[]> {
  const series = await selectEvents(context.db)
    .where('parishId', '=', parishId)
    .where('rrule', 'is not', null)
    .where('endsBy', '>=', startOfYesterday(context.clock))
    .orderBy('category')
    .orderBy('title')
    .orderBy((event) => event.cast('localStart', 'time'))
    .limit(limits.listedSeries)
    .execute();

  const coming: StaffEvent[] = [];

  for (const each of series) {
    if (startsFromToday(context, each, 1).length > 0) coming.push(toStaffEvent(each));
    await giveWay();
  }
  return coming;
}

export async function previewStarts(
  context: Context,
  parishId: string,
  { start, rrule }: NextStartsQuery,
): Promise<string[]> {
  const { timezone } = await getParish(context, parishId);
  const series = { localStart: start, rrule, timezone };
  checkRule(series);

  return startsFromToday(context, series, previewedStarts);
}

function startsFromToday({ clock }: Context, series: Series, most: number): string[] {
  const today = wallTimeAt(clock.now(), series.timezone).slice(0, 10);

  return nextStarts(series, `${today}T00:00`, most);
}

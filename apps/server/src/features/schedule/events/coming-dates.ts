import { wallTimeAt, type NextStartsQuery, type StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import { checkOccurs } from './check-event';
import { nextStarts, type Series } from './recurrence';
import { selectEvents, toStaffEvent } from './stored-event';

const previewedStarts = 5;

/** The repeating events that still have a date to come. */
export async function listSeries(context: Context, parishId: string): Promise<StaffEvent[]> {
  const series = await selectEvents(context.db)
    .where('parishId', '=', parishId)
    .where('rrule', 'is not', null)
    .orderBy('category')
    .orderBy('title')
    .orderBy((event) => event.cast('localStart', 'time'))
    .execute();

  return series.filter((each) => startsFromToday(context, each, 1).length > 0).map(toStaffEvent);
}

export async function previewStarts(
  context: Context,
  parishId: string,
  { start, rrule }: NextStartsQuery,
): Promise<string[]> {
  const { timezone } = await getParish(context, parishId);
  const series = { localStart: start, rrule, timezone };
  checkOccurs(series);

  return startsFromToday(context, series, previewedStarts);
}

function startsFromToday({ clock }: Context, series: Series, most: number): string[] {
  const today = wallTimeAt(clock.now(), series.timezone).slice(0, 10);

  return nextStarts(series, `${today}T00:00`, most);
}

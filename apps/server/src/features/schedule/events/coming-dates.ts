import { limits, wallTimeAt, type NextStartsQuery, type StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import { giveWay } from '../../../give-way';
import { getParish } from '../../parishes/details/get-parish';
import { checkRule } from './check-event';
import { startOfYesterday } from './ends-by';
import { seriesIdOf, toStaffSeries } from './pieces';
import { nextStarts, type Series } from './recurrence';
import { selectEvents, type StoredEvent } from './stored-event';

const previewedStarts = 5;

/** Each series that has a date to come, as it is on that date. Masses come first. */
export async function listSeries(context: Context, parishId: string): Promise<StaffEvent[]> {
  return (await loadComingSeries(context, parishId)).map(({ next, pieces }) =>
    toStaffSeries(next, pieces),
  );
}

/** Each series' pieces but those long ended, with the piece that has its next date. */
export async function loadComingSeries(context: Context, parishId: string) {
  const events = await selectEvents(context.db)
    .where('parishId', '=', parishId)
    .where('rrule', 'is not', null)
    .where('endsBy', '>=', startOfYesterday(context.clock))
    .orderBy('category')
    .orderBy('title')
    .orderBy((event) => event.cast('localStart', 'time'))
    .limit(limits.listedSeries)
    .execute();

  const coming: { next: StoredEvent; pieces: StoredEvent[] }[] = [];

  for (const pieces of Map.groupBy(events, seriesIdOf).values()) {
    pieces.sort((a, b) => a.localStart.localeCompare(b.localStart));

    const next = pieces.find((piece) => startsFromToday(context, piece, 1).length > 0);
    if (next) coming.push({ next, pieces });

    await giveWay();
  }
  return coming;
}

export async function previewStarts(
  context: Context,
  parishId: string,
  { start, rrule, season }: NextStartsQuery,
): Promise<string[]> {
  const { timezone } = await getParish(context, parishId);
  const series = { localStart: start, rrule, season, timezone };
  checkRule(series);

  return startsFromToday(context, series, previewedStarts);
}

function startsFromToday({ clock }: Context, series: Series, most: number): string[] {
  const today = wallTimeAt(clock.now(), series.timezone).slice(0, 10);

  return nextStarts(series, `${today}T00:00`, most);
}

import { addDays, datesBetween, dayOfWeek } from '@parish/liturgy/dates';
import type { Context } from '@parish/server/context';
import {
  listDevotionals,
  saveDevotional,
} from '@parish/server/features/devotionals/written-devotionals';
import { weekOfDevotionals } from './devotional-wording';

/** Fills a month either side of today. The day before yesterday is left out, as a missed day. */
export async function addSampleDevotionals(context: Context): Promise<void> {
  const today = context.clock.now().toISOString().slice(0, 10);
  const from = addDays(today, -31);
  const to = addDays(today, 31);

  const written = await listDevotionals(context, { from, to });
  const skipped = new Set([addDays(today, -2), ...written.map(({ date }) => date)]);

  for (const date of datesBetween(from, to)) {
    const wording = weekOfDevotionals[dayOfWeek(date)];

    if (wording && !skipped.has(date)) {
      await saveDevotional(context, date, { ...wording, photoId: null, version: 0 });
    }
  }
}

import { addDays, datesBetween, dayOfWeek } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '@parish/server/context';
import { getCalendarDay } from '@parish/server/features/library/calendar/get-calendar-day';
import { startingPoint } from '@parish/server/features/library/devotionals/get-devotional';
import {
  listDevotionals,
  saveDevotional,
} from '@parish/server/features/library/devotionals/written-devotionals';
import { themeOf, type Theme } from './devotional-themes';
import { weekOfDevotionals } from './devotional-wording';

/** Fills a month either side of today. The day before yesterday is left out, as a missed day. */
export async function addSampleDevotionals(context: Context): Promise<void> {
  const today = context.clock.now().toISOString().slice(0, 10);
  const from = addDays(today, -31);
  const to = addDays(today, 31);

  const written = await listDevotionals(context, { from, to });
  const skipped = new Set([addDays(today, -2), ...written.map(({ date }) => date)]);

  for (const date of datesBetween(from, to).filter((each) => !skipped.has(each))) {
    const wordings = await wordingsFor(context, date);

    if (wordings) await saveDevotional(context, date, { ...wordings, photoId: null, version: 0 });
  }
}

async function wordingsFor(context: Context, date: string) {
  const theme = themeOf(getCalendarDay(date, 'us', 'en'));
  if (!theme) return weekOfDevotionals[dayOfWeek(date)];

  const en = await withLineOfDay(context, date, theme, 'en');
  const es = await withLineOfDay(context, date, theme, 'es');

  // The starter Bible lacks the line of a few days, such as Guadalupe's from Judith.
  return en.scripture ? { en, es } : undefined;
}

async function withLineOfDay(context: Context, date: string, theme: Theme, language: Language) {
  const { scripture, citation } = await startingPoint(context, date, { region: 'us', language });

  return { ...theme[language], scripture, citation };
}

import type { DevotionalWording } from '@parish/contract';
import { monthOf } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../../context';
import { getCalendarDay } from '../../calendar/get-calendar-day';
import { listReadings } from '../../readings/get-readings';
import { scriptureLine } from '../scripture-line';
import { spanOf } from './date-span';

export type StartingWordings = Map<string, Omit<DevotionalWording, 'reflection'>>;

/** By date, the theme and line of scripture that the editor would start from. */
export async function loadStartingWordings(
  context: Context,
  dates: string[],
  language: Language,
): Promise<StartingWordings> {
  const wordings: StartingWordings = new Map();

  // A month at a time, so that other requests are served in between.
  const months = [...Map.groupBy(dates, monthOf).values()];

  for (const span of months.flatMap((month) => spanOf(month) ?? [])) {
    const days = await listReadings(context, { ...span, region: 'us', language });

    for (const { date, sets } of days) {
      const theme = getCalendarDay(date, 'us', language).celebrations[0].title;
      wordings.set(date, { theme, ...scriptureLine(sets[0]?.readings ?? []) });
    }
  }

  return wordings;
}

import { looksLikePassionLiturgy, type Occurrence } from '@parish/contract';
import type { CalendarDay } from '@parish/liturgy/vocabulary';

const boardCategories = ['mass', 'confession', 'adoration'] as const;

/** Sorts the times of the given days under the board's headings, which are keys of the catalogue. */
export function boardPanels(occurrences: Occurrence[], days: Map<string, CalendarDay | undefined>) {
  const shown = occurrences.filter(({ localDate }) => days.has(localDate));
  const triduum = shown.filter((time) => isTriduumLiturgy(time, days.get(time.localDate)));
  const others = shown.filter((time) => !triduum.includes(time));

  const panels = [
    { heading: 'liturgy.season.triduum' as const, times: triduum },
    ...boardCategories.map((category) => ({
      heading: `events.category.${category}` as const,
      times: others.filter((time) => time.category === category),
    })),
  ];

  return panels.filter(({ times }) => times.length > 0);
}

function isTriduumLiturgy(time: Occurrence, day?: CalendarDay) {
  if (day?.season !== 'triduum' || time.cancelReason === 'triduum') return false;

  return time.category === 'mass' || looksLikePassionLiturgy(time);
}

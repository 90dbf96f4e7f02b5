import { addDays, datesBetween } from '@parish/liturgy/dates';
import { replyKey } from '../../data/saved-replies';
import { languageOf } from '../../i18n/app-language';
import type { Services } from '../../services';
import { bulletinsKey } from '../bulletins/use-bulletins';
import { comingMonths, monthQuery } from '../events/use-occurrences';
import { parishQuery } from '../parishes/use-parish';
import { prayersQuery } from '../prayers/use-prayers';
import { readingsKey } from '../readings/use-readings';

const daysEitherSide = 14;

export type PinnedContent = ReturnType<typeof pinnedContent>;

/** What must open with no signal, whether or not it was ever looked at. */
export function pinnedContent(services: Services) {
  const { today } = services.currentTime.getState();
  const { parishes } = services.favorites.store.getState();
  const language = languageOf(services.i18n);

  const firstDate = addDays(today, -daysEitherSide);
  const lastDate = addDays(today, daysEitherSide);
  const regions = new Set(parishes.map(({ calendarRegion }) => calendarRegion));
  if (regions.size === 0) regions.add('us');

  return {
    today,
    dates: datesBetween(firstDate, lastDate),
    regions: [...regions],
    language,
    parishIds: parishes.map(({ id }) => id),
    // Enough months for Home to show its coming events on the last of these dates.
    months: [...new Set([...comingMonths(today), ...comingMonths(lastDate)])],
  };
}

export function pinnedKeys(services: Services, content: PinnedContent) {
  const { dates, regions, language, parishIds, months } = content;

  const ofReadings = regions.flatMap((region) =>
    dates.map((date) => readingsKey(date, region, language)),
  );
  const ofParishes = parishIds.flatMap((id) => [
    parishQuery(services, id).queryKey,
    ...months.map((month) => monthQuery(services, id, month).queryKey),
    // Not prefetched, but never evicted, since the saved editions are opened from this list.
    bulletinsKey(id),
  ]);

  return [...ofReadings, ...ofParishes, prayersQuery(services, language).queryKey].map(replyKey);
}

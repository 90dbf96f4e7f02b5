import type { CalendarDay, CalendarRegion, Celebration } from '../vocabulary';
import { feastReadings } from './feast-days';
import type { Readings } from './table-types';
import { optionalMemorials } from './tables/optional-memorials';
import { properOnMemorials } from './tables/proper-memorials';
import { unitedStatesOptions } from './tables/united-states';
import { weekdayReadings } from './weekdays';

/** A memorial keeps the weekday's readings, except any that tell of its own saint. */
export function weekdayOrMemorialReadings(
  celebration: Celebration,
  day: CalendarDay,
  region: CalendarRegion,
): Readings {
  const weekday = weekdayReadings(day, region);
  const proper = properOnMemorials[celebration.id];

  // The acclamation introduces the Gospel, so it goes wherever the Gospel goes.
  const { acclamation } = proper?.gospel ? proper : weekday;

  return { ...weekday, ...proper, acclamation };
}

/** What a priest who chooses this celebration may read in place of the weekday's readings. */
export function optionalMemorialReadings(
  celebration: Celebration,
  day: CalendarDay,
  region: CalendarRegion,
): Readings | undefined {
  const { id, rank } = celebration;

  // In Lent and from December 17 to 31, a saint is remembered by a prayer alone.
  if (rank === 'commemoration') return undefined;
  if (id in properOnMemorials) return weekdayOrMemorialReadings(celebration, day, region);

  // One region's feast can be another's optional memorial, as Our Lady of Guadalupe is.
  return optionalMemorials[id] ?? unitedStatesOptions[id] ?? feastReadings(celebration, day);
}

import type { CalendarDay, Celebration } from '../vocabulary';
import { either } from './choices';
import { sundayCycle } from './cycles';
import type { Celebrations, Readings } from './table-types';
import { allSouls } from './tables/all-souls';
import { christmasCelebrations } from './tables/christmas';
import { easterCelebrations } from './tables/easter';
import { feasts } from './tables/feasts';
import { holyWeekCelebrations } from './tables/holy-week';
import { ordinarySolemnities } from './tables/ordinary-solemnities';

const feastDays: Celebrations = {
  ...christmasCelebrations,
  ...holyWeekCelebrations,
  ...easterCelebrations,
  ...ordinarySolemnities,
  ...feasts,
  commemoration_of_all_the_faithful_departed: allSouls,
};

const usuallyOnSunday = ['holy_family_of_jesus_mary_and_joseph', 'baptism_of_the_lord'];

/** A solemnity or feast takes its own readings with it to whatever day it falls on. */
export function feastReadings(celebration: Celebration, day: CalendarDay): Readings | undefined {
  const entry = feastDays[celebration.id];
  if (!entry) return undefined;

  const readings = 'gospel' in entry ? entry : entry[sundayCycle(day.date)];
  const movedOffSunday = usuallyOnSunday.includes(celebration.id) && day.weekday !== 'sunday';

  return movedOffSunday ? withOneReadingBeforeGospel(readings) : readings;
}

/** When a Sunday's feast is kept on a weekday, only one of its two readings is chosen. */
function withOneReadingBeforeGospel({ second, ...readings }: Readings): Readings {
  return second ? { ...readings, first: either(readings.first, second) } : readings;
}

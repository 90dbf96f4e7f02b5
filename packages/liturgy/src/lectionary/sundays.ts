import type { CalendarDay, CalendarRegion, Season } from '../vocabulary';
import { either } from './choices';
import { sundayCycle, type SundayCycle } from './cycles';
import type { Readings, Sundays } from './table-types';
import { adventSundays } from './tables/advent';
import { easterSundays } from './tables/easter';
import { lentSundays } from './tables/lent';
import { ordinarySundays } from './tables/ordinary-sundays';

// Every Sunday of the Christmas season is a celebration with readings of its own.
const sundaysBySeason: Partial<Record<Season, Sundays>> = {
  advent: adventSundays,
  lent: lentSundays,
  easter: easterSundays,
  ordinary: ordinarySundays,
};

export function sundayReadings(day: CalendarDay, region: CalendarRegion): Readings {
  const cycle = sundayCycle(day.date);
  const readings = sundaysBySeason[day.season]?.[day.season_week]?.[cycle];
  if (!readings) throw new Error(`The lectionary has no Sunday readings for ${day.date}`);

  const ascensionIsNextSunday = region === 'us' && day.season === 'easter' && day.season_week === 6;

  return ascensionIsNextSunday ? offeringSeventhSunday(readings, cycle) : readings;
}

/**
 * Where the Ascension displaces the Seventh Sunday of Easter, that Sunday's second reading and
 * Gospel may be read on the Sixth.
 */
function offeringSeventhSunday(sixth: Readings, cycle: SundayCycle): Readings {
  const seventh = easterSundays[7]?.[cycle];
  if (!sixth.second || !seventh?.second) return sixth;

  return {
    ...sixth,
    second: either(sixth.second, seventh.second),
    gospel: either(sixth.gospel, seventh.gospel),
  };
}

import type { CalendarDay, CalendarRegion, Celebration } from '../vocabulary';
import type { AppointedSet } from './appointed';
import { sundayCycle } from './cycles';
import { feastReadings } from './feast-days';
import { lentenOptions } from './lenten-options';
import { memorialOptions, optionalMemorialReadings, weekdayOrMemorialReadings } from './memorials';
import { inReadingOrder } from './reading-order';
import { sequenceAt } from './sequences';
import { sundayReadings } from './sundays';
import type { NamedMass, Readings } from './table-types';
import { easterVigil } from './tables/easter-vigil';
import { otherMasses } from './tables/other-masses';
import { weekdayReadings } from './weekdays';

/** The day's usual Mass, then its other Masses, then one for each celebration that is optional. */
export function appointedReadings(day: CalendarDay, region: CalendarRegion): AppointedSet[] {
  const [own, ...optional] = day.celebrations;
  const ownMasses = [
    usualMass(day, region),
    ...(otherMasses[own.id] ?? []),
    ...lentenOptions(day),
    ...memorialOptions(own),
  ];

  return [
    ...ownMasses.map((mass) => ownSet(day, mass)),
    ...optional.map((celebration) => optionalSet(celebration, day, region)),
  ];
}

function usualMass(day: CalendarDay, region: CalendarRegion): NamedMass {
  switch (day.celebrations[0].id) {
    case 'thursday_of_the_lords_supper':
      return { mass: 'evening', readings: usualReadings(day, region) };
    case 'holy_saturday':
      return { mass: 'vigil', readings: easterVigil[sundayCycle(day.date)] };
    default:
      return { mass: 'day', readings: usualReadings(day, region) };
  }
}

function usualReadings(day: CalendarDay, region: CalendarRegion): Readings {
  const [celebration] = day.celebrations;
  const feast = feastReadings(celebration, day);

  if (feast) return feast;
  if (day.weekday === 'sunday') return sundayReadings(day, region);
  return weekdayOrMemorialReadings(celebration, day, region);
}

function ownSet(day: CalendarDay, { mass, readings }: NamedMass): AppointedSet {
  return {
    celebration: day.celebrations[0],
    mass,
    fromWeekday: false,
    common: 'common' in readings ? readings.common : undefined,
    readings: inReadingOrder(readings),
    sequence: sequenceAt(day, mass),
  };
}

function optionalSet(
  celebration: Celebration,
  day: CalendarDay,
  region: CalendarRegion,
): AppointedSet {
  const ownReadings = optionalMemorialReadings(celebration, day, region);
  const readings = inReadingOrder(ownReadings ?? weekdayReadings(day, region));

  return {
    celebration,
    mass: 'day',
    fromWeekday: !ownReadings,
    common: ownReadings?.common,
    readings,
  };
}

import type { CalendarDay, CalendarRegion, Celebration } from '../vocabulary';
import { feastReadings } from './feast-days';
import type { NamedMass, Readings } from './table-types';
import { fromTheCommons } from './tables/commons';
import { optionalMemorials } from './tables/optional-memorials';
import { properOnMemorials } from './tables/proper-memorials';
import { unitedStatesOptions } from './tables/united-states';
import { weekdayReadings } from './weekdays';

/** These are obligatory only in the United States. */
const unitedStatesMemorials = [
  'elizabeth_ann_seton_religious',
  'john_nepomucene_neumann_bishop',
  'kateri_tekakwitha_virgin',
  'peter_claver_priest',
  'john_de_brebeuf_isaac_jogues_priests_and_companions_martyrs',
  'frances_xavier_cabrini_virgin',
];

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
  return saintsReadings(id) ?? unitedStatesOptions[id] ?? feastReadings(celebration, day);
}

/** The bishops print the weekday's readings for these saints, but a priest may choose the saint's. */
export function memorialOptions({ id }: Celebration): NamedMass[] {
  const readings = saintsReadings(id);

  return readings && unitedStatesMemorials.includes(id) ? [{ mass: 'optional', readings }] : [];
}

function saintsReadings(id: string): Readings | undefined {
  return optionalMemorials[id] ?? fromTheCommons[id];
}

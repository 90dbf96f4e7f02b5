import { toWallMinute } from '@parish/contract';
import ICAL from 'ical.js';
import { Refusal } from '../../../../refusal';
import { inZone } from '../../events/zoned-time';
import type { Section } from './split-calendar';
import { Unreadable } from './unreadable';
import { createWallClock } from './wall-clock';
import { zoneOfIdentifier, zoneOfLabel } from './zone-names';

/** Says what the parish's clock shows when some zone's clock shows a wall time. */
export type ToParishTime = (wallTime: string) => string;

export type FindZone = (tzid: string | undefined) => ToParishTime;

/** The zone that a calendar names as its own. */
export interface CalendarZone {
  timeAt: (instant: number) => string;
  toParishTime: ToParishTime;
}

export const parishZone: ToParishTime = (wallTime) => wallTime;

/** About a second's work. Each date of a series in another zone is one conversion. */
const mostConversions = 200_000;

/** More than the whole history of any real zone needs. */
const mostZoneRules = 100;

/** A zone is known by its identifier, by the file's own account of it, or else by its label. */
export function createZoneFinder(definitions: Section[], parishTimezone: string): FindZone {
  const defined = parseDefinitions(definitions);
  const known = new Map<string, ToParishTime>();
  const parishTimeAt = createWallClock(parishTimezone);
  let conversions = 0;

  function lookUp(tzid: string): ToParishTime {
    const definition = defined.get(tzid);
    const name = zoneOfIdentifier(tzid) ?? (definition ? undefined : zoneOfLabel(tzid));
    if (name === parishTimezone) return parishZone;

    const instantOf = name
      ? (wallTime: string) => inZone(toWallMinute(wallTime), name).instant
      : definedZone(definition, tzid);

    return (wallTime) => {
      conversions += 1;
      if (conversions > mostConversions) {
        throw new Refusal('too_large', 'This calendar has too many dates in other time zones.');
      }

      return parishTimeAt(instantOf(wallTime));
    };
  }

  return (tzid) => {
    if (!tzid) return parishZone;

    const zone = known.get(tzid) ?? lookUp(tzid);
    known.set(tzid, zone);
    return zone;
  };
}

/** UTC is what a program names when nobody has chosen a zone. */
export function calendarZoneOf(tzid: string | null, findZone: FindZone): CalendarZone | undefined {
  const name = tzid && (zoneOfIdentifier(tzid) ?? zoneOfLabel(tzid));
  if (!name || name === 'UTC') return undefined;

  return { timeAt: createWallClock(name), toParishTime: findZone(name) };
}

/** A damaged definition is left out, as if the file had none for that zone. */
function parseDefinitions(definitions: Section[]) {
  const defined = new Map<unknown, ICAL.Component>();

  for (const { lines } of definitions) {
    try {
      const component = ICAL.Component.fromString(lines.join('\r\n'));
      defined.set(component.getFirstPropertyValue('tzid'), component);
    } catch {
      continue;
    }
  }
  return defined;
}

function definedZone(component: ICAL.Component | undefined, tzid: string) {
  if (!component) throw new Unreadable(`Its time zone, “${tzid}”, is unknown`);

  if (!hasPlainRules(component)) {
    throw new Unreadable(`Its time zone, “${tzid}”, has rules that no clock follows`);
  }

  const zone = new ICAL.Timezone(component);
  const beginnings = component
    .getAllSubcomponents()
    .filter((each) => each.hasProperty('tzoffsetfrom') && each.hasProperty('tzoffsetto'))
    .map((observance) => observance.getFirstPropertyValue('dtstart'))
    .filter((beginning) => beginning instanceof ICAL.Time);

  return (wallTime: string) => {
    const time = ICAL.Time.fromDateTimeString(`${wallTime}:00`);

    // Until a zone's first observance begins, the library takes it for UTC.
    if (!beginnings.some((beginning) => beginning.compare(time) <= 0)) {
      throw new Unreadable(`Its time zone, “${tzid}”, is not defined for its date`);
    }
    return Date.parse(`${wallTime}Z`) - zone.utcOffset(time) * 1000;
  };
}

/** The library lists every change of a zone's clock up to the year asked for, however many. */
function hasPlainRules(zone: ICAL.Component): boolean {
  const rules = zone
    .getAllSubcomponents()
    .flatMap((observance) => observance.getAllProperties('rrule'))
    .map((property) => property.getFirstValue());

  return (
    rules.length <= mostZoneRules && rules.every(isInOneMonthAYear) && rules.every(givesAnyDate)
  );
}

function isInOneMonthAYear(rule: unknown): rule is ICAL.Recur {
  if (!(rule instanceof ICAL.Recur) || rule.freq !== 'YEARLY') return false;

  const { BYMONTH = [], BYHOUR = [], BYMINUTE = [], BYSECOND = [] } = rule.parts;
  return BYMONTH.length === 1 && [BYHOUR, BYMINUTE, BYSECOND].every(({ length }) => length <= 1);
}

/** The library would seek an impossible date until the year 20000. Dates repeat in 28 years. */
function givesAnyDate(rule: ICAL.Recur): boolean {
  const trial = rule.clone();
  trial.until = ICAL.Time.fromDateTimeString('2028-01-01T00:00:00');

  return Boolean(trial.iterator(ICAL.Time.fromDateTimeString('2000-01-01T00:00:00')).next());
}

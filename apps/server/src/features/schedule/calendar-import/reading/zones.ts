import { toWallMinute } from '@parish/contract';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { Refusal } from '../../../../refusal';
import { inZone } from '../../events/zoned-time';
import type { Section } from './split-calendar';
import { Unreadable } from './unreadable';
import { createWallClock } from './wall-clock';

/** Says what the parish's clock shows when some zone's clock shows a wall time. */
export type ToParishTime = (wallTime: string) => string;

export type FindZone = (tzid: string | undefined) => ToParishTime;

export const parishZone: ToParishTime = (wallTime) => wallTime;

/** About a second's work. Each date of a series in another zone is one conversion. */
const mostConversions = 200_000;

/** More than the whole history of any real zone needs. */
const mostZoneRules = 100;

/** A zone is known by its IANA name, by its Windows name, or else by the file's own account of it. */
export function createZoneFinder(definitions: Section[], parishTimezone: string): FindZone {
  const known = new Map<string, ToParishTime>();
  const parishTimeAt = createWallClock(parishTimezone);
  let conversions = 0;

  function lookUp(tzid: string): ToParishTime {
    const name = ianaNameOf(tzid) ?? findIana(tzid, '001')[0];
    if (name === parishTimezone) return parishZone;

    const instantOf = name
      ? (wallTime: string) => inZone(toWallMinute(wallTime), name).instant
      : definedZone(definitions, tzid);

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

function ianaNameOf(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

function definedZone(definitions: Section[], tzid: string) {
  const component = definitions
    .map(({ text }) => ICAL.Component.fromString(text))
    .find((each) => each.getFirstPropertyValue('tzid') === tzid);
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

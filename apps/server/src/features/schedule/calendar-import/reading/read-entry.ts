import { addMinutes, limits, minutesInDay, WallTime } from '@parish/contract';
import { clip } from '@parish/presentation';
import ICAL from 'ical.js';
import { z } from 'zod';
import { readTitle } from './read-title';
import { Unreadable } from './unreadable';
import { parishZone, type FindZone, type ToParishTime } from './zones';

/** A time as the file gives it. */
export interface Moment {
  /** On the clock of its own zone. A date is its midnight. */
  written: string;
  isDate: boolean;
  isUtc: boolean;
  zone: ToParishTime;
}

export type Entry = ReturnType<typeof readEntry>;

export const parishTimeOf = ({ written, zone }: Moment) => zone(written);

/**
 * All that is taken from one VEVENT. Its description and its people are never read. `usualTitle` is
 * that of the series of which it replaces a date.
 */
export function readEntry(component: ICAL.Component, findZone: FindZone, usualTitle?: string) {
  const damaged: string[] = [];
  const valuesOf = (name: string) => component.getAllProperties(name).flatMap(timeValuesOf);
  const read = (name: string) => valuesOf(name).map((value) => momentOf(value, findZone));

  /** A damaged value is left out, and its property is named in `damaged`. */
  function unlessDamaged<Value>(name: string, readValue: () => Value): Value[] {
    try {
      return [readValue()];
    } catch {
      damaged.push(name);
      return [];
    }
  }

  const readOptional = (name: string) =>
    valuesOf(name).flatMap((value) => unlessDamaged(name, () => momentOf(value, findZone)));

  const [replaces] = read('recurrence-id');
  const [start = replaces] = read('dtstart');
  if (!start) throw new Unreadable('It has no start');

  if (component.getAllProperties('rrule').length > 1 || component.hasProperty('exrule')) {
    throw new Unreadable('It repeats by more than one rule');
  }

  const [impliedEnd = endAfter(start, '')] = unlessDamaged('duration', () =>
    endAfter(start, textOf(component, 'duration')),
  );
  const [end = impliedEnd] = readOptional('dtend');
  const [location = ''] = unlessDamaged('location', () => locationOf(component));

  return {
    ...titleOf(component, usualTitle),
    location,
    isPrivate: isPrivate(component),
    start,
    end,
    rrule: ruleOf(component),
    removed: readOptional('exdate'),
    added: readOptional('rdate'),
    replaces,
    damaged,
  };
}

/** An event is cancelled by its status or by its title, which then loses the words that say so. */
export function titleOf(component: ICAL.Component, usualTitle?: string) {
  const { title, isCancelled } = readTitle(clip(textOf(component, 'summary'), limits.titleLength), {
    repeats: component.hasProperty('rrule') && !component.hasProperty('recurrence-id'),
    usualTitle,
  });

  return { title, isCancelled: isCancelled || /^CANCELL?ED$/i.test(textOf(component, 'status')) };
}

function locationOf(component: ICAL.Component): string {
  const location = clip(textOf(component, 'location'), limits.titleLength);
  if (location.includes('\uFFFD')) throw new Unreadable('Its place is not UTF-8 text');

  return location;
}

/** The library writes a rule out without these parts, which would leave it giving other dates. */
function ruleOf(component: ICAL.Component): string | null {
  const rule = component.getFirstPropertyValue('rrule');

  if (rule instanceof ICAL.Recur) {
    if ('rscale' in rule) throw new Unreadable('Its rule names a calendar system (RSCALE)');
    if (rule.count === 0) throw new Unreadable('Its rule gives no date');
  }
  return textOf(component, 'rrule') || null;
}

/** RFC 5545 has a class that a reader does not know treated as private. */
export function isPrivate(component: ICAL.Component): boolean {
  return !['', 'PUBLIC'].includes(textOf(component, 'class').toUpperCase());
}

/** A property's value on one line, or nothing. */
export function textOf(component: ICAL.Component, name: string): string {
  const text = z.coerce.string().parse(component.getFirstPropertyValue(name) ?? '');

  return text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function endAfter(start: Moment, duration: string): Moment {
  const unstated = start.isDate ? minutesInDay : 0;
  const minutes = duration ? ICAL.Duration.fromString(duration).toSeconds() / 60 : unstated;

  return { ...start, written: addMinutes(start.written, minutes) };
}

/** A jCal property (RFC 7265): name, parameters, type, then times or periods. */
const TimeProperty = z.tuple(
  [z.string(), z.object({ tzid: z.string().optional() }), z.string()],
  z.union([z.string(), z.tuple([z.string(), z.string()])]),
);

type TimeValue = ReturnType<typeof timeValuesOf>[number];

/** A list that ends in a comma has an empty value, which the library gives as `--T::`. */
function timeValuesOf(property: ICAL.Property) {
  const [, { tzid }, , ...values] = TimeProperty.parse(property.toJSON());

  return values
    .filter((value) => !/^[-T:]*$/.test(String(value)))
    .map((value) => ({ value, tzid }));
}

// The library's own times would turn 30 February into 2 March without a word.
function momentOf({ value, tzid }: TimeValue, findZone: FindZone): Moment & { end?: Moment } {
  if (typeof value !== 'string') {
    const [from, to] = value;
    const start = momentOf({ value: from, tzid }, findZone);
    const end = to.includes('P') ? endAfter(start, to) : momentOf({ value: to, tzid }, findZone);

    return { ...start, end };
  }

  const isDate = !/T\d/.test(value);
  const { data: written } = WallTime.safeParse(
    isDate ? `${value.slice(0, 10)}T00:00` : value.slice(0, 16),
  );
  if (!written) throw new Unreadable('It needs a real date in the years 1980 to 2199');

  const isUtc = !isDate && value.endsWith('Z');
  return { written, isDate, isUtc, zone: isDate ? parishZone : findZone(isUtc ? 'UTC' : tzid) };
}

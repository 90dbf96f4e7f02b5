import { addMinutes, limits, WallTime } from '@parish/contract';
import ICAL from 'ical.js';
import { z } from 'zod';
import { Unreadable } from './unreadable';
import { parishZone, type FindZone, type ToParishTime } from './zones';

/** A time as the file gives it. */
export interface Moment {
  /** On the clock of its own zone. A date is its midnight. */
  written: string;
  isDate: boolean;
  zone: ToParishTime;
}

export type Entry = ReturnType<typeof readEntry>;

const minutesInDay = 24 * 60;

export const parishTimeOf = ({ written, zone }: Moment) => zone(written);

/** All that is taken from one VEVENT. Its description and its people are never read. */
export function readEntry(component: ICAL.Component, findZone: FindZone) {
  const read = (name: string) =>
    component.getAllProperties(name).flatMap((property) => momentsOf(property, findZone));

  const [replaces] = read('recurrence-id');
  const [start = replaces] = read('dtstart');
  if (!start) throw new Unreadable('It has no start');

  if (component.getFirstProperty('recurrence-id')?.getFirstParameter('range')) {
    throw new Unreadable('It changes a range of dates at once, which cannot be imported');
  }
  if (component.getAllProperties('rrule').length > 1 || component.hasProperty('exrule')) {
    throw new Unreadable('It repeats by more than one rule');
  }

  const [end = endAfter(start, textOf(component, 'duration'))] = read('dtend');

  return {
    title: shortened(textOf(component, 'summary')),
    location: shortened(textOf(component, 'location')),
    isPrivate: isPrivate(component),
    isCancelled: isCancelled(component),
    start,
    end,
    rrule: ruleOf(component),
    removed: read('exdate'),
    added: read('rdate'),
    replaces,
  };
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

export function isCancelled(component: ICAL.Component): boolean {
  return textOf(component, 'status').toUpperCase() === 'CANCELLED';
}

/** A property's value on one line, or nothing. */
export function textOf(component: ICAL.Component, name: string): string {
  const text = z.coerce.string().parse(component.getFirstPropertyValue(name) ?? '');

  return text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A cut through an emoji would leave half of it, which PostgreSQL refuses. */
function shortened(text: string): string {
  return text
    .slice(0, limits.titleLength)
    .replace(/\p{Surrogate}$/u, '')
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

// The library's own times would turn 30 February into 2 March without a word.
function momentsOf(property: ICAL.Property, findZone: FindZone): (Moment & { end?: Moment })[] {
  const [, { tzid }, , ...values] = TimeProperty.parse(property.toJSON());

  function momentOf(value: string): Moment {
    const isDate = !/T\d/.test(value);
    const { data: written } = WallTime.safeParse(
      isDate ? `${value.slice(0, 10)}T00:00` : value.slice(0, 16),
    );
    if (!written) throw new Unreadable('It needs a real date in the years 1980 to 2199');

    const zone = isDate ? parishZone : findZone(value.endsWith('Z') ? 'UTC' : tzid);
    return { written, isDate, zone };
  }

  return values.map((value) => {
    if (typeof value === 'string') return momentOf(value);

    const [from, to] = value;
    const start = momentOf(from);
    return { ...start, end: to.includes('P') ? endAfter(start, to) : momentOf(to) };
  });
}

import { z } from 'zod';
import { LocalDate } from './fields';
import { limits } from './limits';

/** In the order of `dayOfWeek`. */
export const weekdays = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;
export type Weekday = (typeof weekdays)[number];

/** An iCalendar rule (RFC 5545) that repeats hourly at most. */
export const Rule = z
  .string()
  .trim()
  .max(limits.ruleLength, { abort: true })
  .toUpperCase()
  .overwrite((rule) => rule.replace(/^RRULE:|;$/g, ''))
  .superRefine((rule, check) => {
    const message = faultOf(rule);
    if (message) check.addIssue({ code: 'custom', message });
  });

/** `FREQ=WEEKLY;BYDAY=SU` gives FREQ → WEEKLY and BYDAY → SU. */
export function partsOfRule(rule: string): Map<string, string> {
  const parts = new Map<string, string>();

  for (const part of rule.split(';')) {
    const [name = '', ...value] = part.split('=');
    parts.set(name, value.join('='));
  }

  return parts;
}

export function ruleOfParts(parts: Map<string, string>): string {
  return [...parts].map(([name, value]) => `${name}=${value}`).join(';');
}

export function endlessRule(rule: string): string {
  const parts = partsOfRule(rule);
  parts.delete('COUNT');
  parts.delete('UNTIL');

  return ruleOfParts(parts);
}

/** `20270831` and `20270831T190000Z` both give `2027-08-31`. */
export function dateOfUntil(until: string): string {
  return `${until.slice(0, 4)}-${until.slice(4, 6)}-${until.slice(6, 8)}`;
}

type Check = (value: string) => boolean;

const matching = (pattern: RegExp) => (value: string) => pattern.test(value);

const listOf = (check: Check) => (list: string) => list.split(',').every(check);

const between = (min: number, max: number) => (value: string) =>
  /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max;

/** Counted from the start or, with a minus, from the end. */
const placeAmong = (max: number) => (value: string) => between(1, max)(value.replace(/^[+-]/, ''));

function isWeekday(value: string) {
  return weekdays.some((weekday) => weekday === value);
}

function isPlacedWeekday(value: string) {
  const place = value.slice(0, -2);

  return isWeekday(value.slice(-2)) && (place === '' || placeAmong(53)(place));
}

function isUntil(value: string) {
  const hasShape = /^\d{8}(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/.test(value);

  return hasShape && LocalDate.safeParse(dateOfUntil(value)).success;
}

const partChecks = new Map<string, Check>([
  ['FREQ', matching(/^(HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY)$/)],
  ['INTERVAL', between(1, limits.ruleInterval)],
  ['COUNT', between(1, limits.ruleCount)],
  ['UNTIL', isUntil],
  ['WKST', isWeekday],
  ['BYMONTH', listOf(between(1, 12))],
  ['BYWEEKNO', listOf(placeAmong(53))],
  ['BYYEARDAY', listOf(placeAmong(366))],
  ['BYMONTHDAY', listOf(placeAmong(31))],
  ['BYDAY', listOf(isPlacedWeekday)],
  ['BYHOUR', listOf(between(0, 23))],
  ['BYMINUTE', between(0, 59)],
  ['BYSECOND', between(0, 0)],
  ['BYSETPOS', listOf(placeAmong(366))],
]);

function faultOf(rule: string): string | undefined {
  const parts = partsOfRule(rule);

  if (!parts.has('FREQ')) return 'must be a rule like FREQ=WEEKLY;BYDAY=SU';
  if (parts.size < rule.split(';').length) return 'must not name a part twice';
  if (parts.has('COUNT') && parts.has('UNTIL')) return 'must not have both COUNT and UNTIL';

  if (/FREQ=(MINUTELY|SECONDLY)|BY(MINUTE|SECOND)=\d+,/.test(rule)) {
    return 'must not repeat more often than hourly';
  }
  if (Number(parts.get('COUNT')) > limits.ruleCount) {
    return `must have a COUNT of at most ${limits.ruleCount}`;
  }
  if (/BYDAY=[^;]*\d/.test(rule) && !/FREQ=(MONTHLY|YEARLY)/.test(rule)) {
    return 'must be monthly or yearly to number its weekdays';
  }

  for (const [name, value] of parts) {
    if (!partChecks.get(name)?.(value)) return `must not have ${name}=${value}`;
  }

  return undefined;
}

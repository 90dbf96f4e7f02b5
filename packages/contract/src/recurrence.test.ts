import { addDays } from '@parish/liturgy/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ruleOfRecurrence, weeksOfMonth } from './recurrence';
import { recurrenceOfRule } from './recurrence-of-rule';
import { Rule, weekdays } from './rule';

const start = '2027-01-08T19:00';
const read = (rrule) => recurrenceOfRule(rrule, start, 'America/Chicago');

const seeded = { seed: 2027, numRuns: 300 };
const anyDate = fc.integer({ min: 0, max: 7000 }).map((days) => addDays('2027-01-01', days));
const anyOfKind = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
const repeating = {
  interval: fc.integer({ min: 1, max: 12 }),
  ending: fc.oneof(
    anyOfKind('never'),
    anyOfKind('until', { date: anyDate }),
    anyOfKind('count', { count: fc.integer({ min: 1, max: 1000 }) }),
  ),
};
const anyPattern = fc.oneof(
  anyOfKind('daily', repeating),
  anyOfKind('weekly', { ...repeating, weekdays: fc.subarray([...weekdays], { minLength: 1 }) }),
  anyOfKind('monthlyByWeekday', {
    ...repeating,
    weeks: fc.subarray([...weeksOfMonth], { minLength: 1 }),
    weekday: fc.constantFrom(...weekdays),
  }),
  anyOfKind('monthlyByDate', repeating),
  anyOfKind('yearly', repeating),
);

test('every recurrence is read back from its rule unchanged', () => {
  fc.assert(
    fc.property(anyPattern, (pattern) => {
      expect(read(ruleOfRecurrence(pattern))).toEqual(pattern);
    }),
    seeded,
  );
});

test('every recurrence makes a well-formed rule', () => {
  fc.assert(
    fc.property(anyPattern, (pattern) => {
      expect(Rule.safeParse(ruleOfRecurrence(pattern)).error).toBeUndefined();
    }),
    seeded,
  );
});

test('no text makes the check of a rule throw', () => {
  const anyName = fc.constantFrom('UNTIL', 'COUNT', 'BYDAY', 'BYSETPOS', '');

  fc.assert(
    fc.property(anyName, fc.string(), (name, value) => {
      expect(() => Rule.safeParse(`FREQ=MONTHLY;${name}=${value}`)).not.toThrow();
    }),
    seeded,
  );
});

test.each([
  'FREQ=HOURLY',
  'FREQ=WEEKLY;BYDAY=FR;BYMONTH=6,7,8',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,FR;WKST=SU',
  'FREQ=MONTHLY;BYDAY=1FR,1SA',
  'FREQ=MONTHLY;BYDAY=FR',
  'FREQ=MONTHLY;BYMONTHDAY=-1',
])('%s, which the words cannot express, is kept untouched', (rrule) => {
  expect(read(rrule)).toEqual({ kind: 'custom', rrule });
});

test.each([
  ['20270831', '2027-08-31'],
  ['20270831T190000', '2027-08-31'],
  ['20270831T185900', '2027-08-30'],
  ['20270901T045959Z', '2027-08-31'],
  ['20270831T235959Z', '2027-08-30'],
])('for 19:00 in Chicago, UNTIL=%s means until %s', (until, date) => {
  expect(read(`FREQ=DAILY;UNTIL=${until}`).ending).toEqual({ kind: 'until', date });
});

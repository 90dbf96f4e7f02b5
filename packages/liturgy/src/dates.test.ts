import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  datesBetween,
  dayOfWeek,
  daysBetween,
  monthRange,
  sundayOnOrAfter,
  sundayOnOrBefore,
  weekOfMonth,
  weeksOfMonth,
} from './dates';

const seeded = { seed: 1 };
const anyDate = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2200-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const anyDays = fc.integer({ min: -5000, max: 5000 });

test.each([
  ['the end of a year', '2026-12-31', '2027-01-01'],
  ['February 28 of a leap year', '2028-02-28', '2028-02-29'],
  ['February 28 of a common year', '2027-02-28', '2027-03-01'],
  ['the clocks go forward', '2027-03-14', '2027-03-15'],
  ['the clocks go back', '2027-11-07', '2027-11-08'],
])('one day is added after %s', (_when, date, next) => {
  expect(addDays(date, 1)).toBe(next);
});

test('the days between two dates are the days that were added', () => {
  fc.assert(
    fc.property(anyDate, anyDays, (date, days) => {
      expect(daysBetween(date, addDays(date, days))).toBe(days);
    }),
    seeded,
  );
});

test('a week runs from Sunday, 0, to Saturday, 6', () => {
  expect(datesBetween('2027-01-03', '2027-01-09').map(dayOfWeek)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test('the Sunday on or before a date is a Sunday of the seven days that end with it', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const week = datesBetween(addDays(date, -6), date);

      expect(sundayOnOrBefore(date)).toBe(week.find((day) => dayOfWeek(day) === 0));
    }),
    seeded,
  );
});

test('the Sunday on or after a date is a Sunday of the seven days that begin with it', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const week = datesBetween(date, addDays(date, 6));

      expect(sundayOnOrAfter(date)).toBe(week.find((day) => dayOfWeek(day) === 0));
    }),
    seeded,
  );
});

test('a range includes both its ends', () => {
  expect(datesBetween('2027-01-31', '2027-02-02')).toEqual([
    '2027-01-31',
    '2027-02-01',
    '2027-02-02',
  ]);
});

test('a range that ends before it begins is empty', () => {
  expect(datesBetween('2027-02-05', '2027-02-01')).toEqual([]);
});

test.each([
  [1, '2026-12', '2027-01'],
  [-1, '2027-01', '2026-12'],
])('a step of %i month from %s crosses the new year to %s', (step, month, reached) => {
  expect(addMonths(month, step)).toBe(reached);
});

test('February of a leap year runs through the 29th', () => {
  expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test("a month's weeks are filled out with days of the months beside it", () => {
  expect(weeksOfMonth('2027-01').flat()).toEqual(datesBetween('2026-12-27', '2027-02-06'));
});

test('a month of 28 days that begins on a Sunday has only four weeks', () => {
  expect(weeksOfMonth('2026-02')).toHaveLength(4);
});

test.each([
  ['2027-01-07', 1],
  ['2027-01-08', 2],
  ['2027-01-28', 4],
  ['2027-01-29', 5],
])('%s is in week %i of its month', (date, week) => {
  expect(weekOfMonth(date)).toBe(week);
});

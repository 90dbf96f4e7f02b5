import { addDays } from '@parish/liturgy/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDate } from './sheet-dates';

test.each([
  '2027-03-04',
  '2027/3/4',
  '20270304',
  '2027-03-04 00:00:00',
  '46450',
  '3/4/2027',
  '3/4/27',
  '03-04-2027',
  '3/4/2027 12:00 AM',
  'Thu 3/4/27',
  'March 4, 2027',
  'Mar. 4th, 2027',
  'Thursday, March 4, 2027',
  '4 March 2027',
  '4-Mar-27',
  'jueves, 4 de marzo de 2027',
])('%s is the fourth of March', (cell) => {
  expect(readDate(cell, 'month first')).toBe('2027-03-04');
});

test.each([
  '',
  'today',
  'March 4',
  '4-Mar',
  '3/4',
  'March 2027',
  '2/29/2027',
  'March 4-5, 2027',
  '3/4/2027, 3/5/2027',
  'in 3 days',
  'Easter',
])('"%s" is not one day with its year', (cell) => {
  expect(readDate(cell, 'month first')).toBeUndefined();
});

test.each([
  ['en-US', 'month first'],
  ['en-GB', 'day first'],
  ['es-MX', 'day first'],
] as const)('any date is read as %s writes it', (locale, order) => {
  const dates = fc.nat(7_000).map((days) => addDays('2020-01-01', days));
  const styles = fc.constantFrom('short', 'medium', 'long', 'full');

  fc.assert(
    fc.property(dates, styles, (date, dateStyle) => {
      const cell = new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });

      expect(readDate(cell, order), cell).toBe(date);
    }),
    { seed: 1 },
  );
});

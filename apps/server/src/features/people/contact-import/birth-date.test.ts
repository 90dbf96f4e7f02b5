import { addDays } from '@parish/liturgy/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageGroupOf } from './birth-date';

const today = '2027-03-14';

test.each([
  ['2009-03-14', 'adult'],
  ['2009-03-15', 'child'],
  ['2015-06-01T00:00:00Z', 'child'],
  ['20150601', 'child'],
  ['6/1/2015 12:00:00 AM', 'child'],
  ['25.12.2009', 'child'],
  ['1/2/1980', 'adult'],
  ['1/2/2009', 'adult'],
  ['2/4/2009', 'unclear'],
  ['3/4/55', 'adult'],
  ['3/4/12', 'child'],
  ['3/4/25', 'unclear'],
  ['March 15, 2009', 'child'],
  ['4-Feb-09', 'adult'],
  ['4 de abril de 2009', 'child'],
  ['4-abr-09', 'child'],
  ['Mar-15-09', 'child'],
  ['diciembre 1, 2009', 'child'],
  ["June 1st '15", 'child'],
  ['9/31/15', 'child'],
  ['0000-00-00', 'adult'],
  ['3/14', 'adult'],
  ['42000', 'child'],
  ['30000', 'adult'],
  ['2009', 'unclear'],
  ['2012', 'child'],
  ['March 4', 'adult'],
  ['unknown', 'adult'],
])('on 14 March 2027, someone born %s counts as %s', (birthDate, ageGroup) => {
  expect(ageGroupOf(birthDate, today)).toBe(ageGroup);
});

test('a child is never taken for an adult, however the date is written', () => {
  const daysOld = fc.integer({ min: 0, max: 6573 });

  fc.assert(
    fc.property(daysOld, (days) => {
      const [year = '', month, day] = addDays(today, -days).split('-');
      const spellings = [
        `${month}/${day}/${year}`,
        `${day}.${month}.${year}`,
        `${month}/${day}/${year.slice(2)}`,
        `${year}/${month}/${day}`,
      ];

      expect(spellings.map((text) => ageGroupOf(text, today))).not.toContain('adult');
    }),
    { seed: 1 },
  );
});

import { expect, test } from 'vitest';
import { sundayCycle, weekdayCycle } from './cycles';

test.each([
  ['2022-11-26', 'C', '2022-11-27', 'A'],
  ['2023-12-02', 'A', '2023-12-03', 'B'],
  ['2039-11-26', 'B', '2039-11-27', 'C'],
])('%s ends Year %s, and Advent on %s begins Year %s', (eve, oldYear, advent, newYear) => {
  expect([sundayCycle(eve), sundayCycle(advent)]).toEqual([oldYear, newYear]);
});

test('an odd year is Year I', () => {
  expect(weekdayCycle('2027-07-01')).toBe('I');
});

test('an even year is Year II', () => {
  expect(weekdayCycle('2028-07-01')).toBe('II');
});

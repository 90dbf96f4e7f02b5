import { expect, test } from 'vitest';
import { isInSeason, restOfYear, Season } from './season';

test.each([
  ['2027-05-31', false],
  ['2027-06-01', true],
  ['2031-08-31', true],
  ['2031-09-01', false],
])('June to August includes %s: %s', (date, isIncluded) => {
  expect(isInSeason(date, '06-01/08-31')).toBe(isIncluded);
});

test.each([
  ['2027-09-14', false],
  ['2027-09-15', true],
  ['2028-02-29', true],
  ['2028-06-01', false],
])('15 September to 31 May includes %s: %s', (date, isIncluded) => {
  expect(isInSeason(date, '09-15/05-31')).toBe(isIncluded);
});

test.each([
  ['06-01/08-31', '09-01/05-31'],
  ['03-01/12-31', '01-01/02-29'],
])('the rest of the year after %s is %s', (season, rest) => {
  expect(restOfYear(season)).toBe(rest);
});

test.each(['summer', '06-31/08-31', '13-01/08-31', '06-01/05-31'])('%s is no season', (text) => {
  expect(Season.safeParse(text).success).toBe(false);
});

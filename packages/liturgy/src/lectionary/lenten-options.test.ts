import { expect, test } from 'vitest';
import { citations, massesOn, setsOn } from './test-lookups';

test.each([
  ['2027-02-28', 'Jn 4:5-42'],
  ['2027-03-07', 'Jn 9:1-41'],
  ['2028-04-02', 'Jn 11:1-45'],
])("Sunday %s offers Year A's readings, with %s", (date, gospel) => {
  const yearA = setsOn(date).find((set) => set.mass === 'year-a');

  expect(citations(yearA, 'gospel')[0]).toBe(gospel);
});

test('Year A does not offer its own readings twice', () => {
  expect(massesOn('2026-03-08')).toEqual(['day']);
});

test('the Second Sunday of Lent has no Year A option', () => {
  expect(massesOn('2027-02-21')).toEqual(['day']);
});

test('a weekday of the third week offers the Samaritan woman', () => {
  const optional = setsOn('2027-03-02').find((set) => set.mass === 'optional');

  expect(citations(optional, 'gospel')).toEqual(['Jn 4:5-42']);
});

test('a solemnity in those weeks offers no other readings', () => {
  expect(massesOn('2027-03-19')).toEqual(['day']);
});

import { expect, test } from 'vitest';
import { citations, setsOn } from './test-lookups';

test.each([
  ['A', '2026-11-22', 'Mt 25:31-46'],
  ['B', '2027-11-21', 'Jn 18:33b-37'],
  ['C', '2028-11-26', 'Lk 23:35-43'],
])('Year %s has its last Sunday on %s, with %s', (_year, date, gospel) => {
  const [usual] = setsOn(date);

  expect(citations(usual, 'gospel')).toEqual([gospel]);
});

test('a Sunday of Advent keeps its readings on December 24', () => {
  const [usual] = setsOn('2028-12-24');

  expect(citations(usual, 'gospel')).toEqual(['Mt 1:18-24']);
});

test.each([
  ['us', 'Jn 16:16-20', 'Mk 16:15-20'],
  ['us-ascension-thursday', 'Mk 16:15-20', 'Jn 17:11b-19'],
  ['general', 'Mk 16:15-20', 'Jn 17:11b-19'],
] as const)(
  'in %s the fortieth day of Easter has %s and the next Sunday %s',
  (region, onThursday, onSunday) => {
    const [thursday] = setsOn('2027-05-06', region);
    const [sunday] = setsOn('2027-05-09', region);

    expect(citations(thursday, 'gospel')).toEqual([onThursday]);
    expect(citations(sunday, 'gospel')).toEqual([onSunday]);
  },
);

test('the Sixth Sunday of Easter may borrow from a Seventh that the Ascension displaces', () => {
  const [usual] = setsOn('2026-05-10');

  expect(citations(usual, 'second')).toEqual(['1 Pt 3:15-18', '1 Pt 4:13-16']);
  expect(citations(usual, 'gospel')).toEqual(['Jn 14:15-21', 'Jn 17:1-11a']);
});

test('the Sixth Sunday of Easter borrows nothing where the Seventh is kept', () => {
  const [usual] = setsOn('2026-05-10', 'us-ascension-thursday');

  expect(citations(usual, 'gospel')).toEqual(['Jn 14:15-21']);
});

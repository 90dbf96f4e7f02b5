import { expect, test } from 'vitest';
import { perpetualTimesOf } from './perpetual-times';

test.each([
  ['Perpetual Adoration', null],
  ['24 hours a day, 7 days a week', null],
  ['Perpetual Eucharistic Adoration (24/7) in the chapel.', 'Chapel'],
  ['Perpetual Adoration at St. Isidore', 'St. Isidore'],
  ['Adoración perpetua en la capilla', 'Capilla'],
])('"%s" is Perpetual Adoration, in the place %s', (text, location) => {
  const times = perpetualTimesOf({ category: 'adoration', text });

  expect(times.map((time) => time.location)).toEqual(Array(7).fill(location));
});

test.each([
  'Perpetual Adoration is suspended',
  'Perpetual Adoration in the chapel has ended',
  '24 hours on First Fridays',
  'Perpetual Adoration in Lent',
  'Adoration at Perpetual Help church',
])('"%s" stays a note', (text) => {
  expect(perpetualTimesOf({ category: 'adoration', text })).toEqual([]);
});

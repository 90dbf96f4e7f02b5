import { expect, test } from 'vitest';
import { compareNames } from './names';

test.for([
  ['St. Odile', 'Saint Odile’s Roman Catholic Church', 'same'],
  ['Mission of San Isidro', 'Misión San Isidro', 'same'],
  ['St. Odile (Holy Magi Parish)', 'St. Odile [Latin]', 'same'],
  ['St. Odile–St. Fiacre', 'St. Fiacre', 'alike'],
  ['Holy Magi (St. Odile Campus)', 'St. Odile', 'alike'],
  ['St. Odile (Holy Magi Parish)', 'St. Fiacre (Holy Magi Parish)', 'different'],
  ['Our Lady of the Pines', 'Our Lady of the Dunes', 'different'],
  ['Chapel', 'Chapel of St. Odile', 'different'],
] as const)('the names %s and %s count as %s', ([a, b, verdict]) => {
  expect([compareNames(a, b), compareNames(b, a)]).toEqual([verdict, verdict]);
});

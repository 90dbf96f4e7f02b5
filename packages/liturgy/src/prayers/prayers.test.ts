import { expect, test } from 'vitest';
import { mysteriesOn, sortKeyOf, traditionalPrayers } from '.';

test('a title sorts without its article or accents', () => {
  expect([sortKeyOf('The Angelus', 'en'), sortKeyOf('El Ángelus', 'es')]).toEqual([
    'angelus',
    'angelus',
  ]);
});

test('the Spanish "A" is no article', () => {
  expect(sortKeyOf('A ti, José', 'es')).toBe('a ti jose');
});

test.each(['en', 'es'] as const)('the Rosary lists twenty mysteries in %s', (language) => {
  const rosary = traditionalPrayers(language).find(({ id }) => id === 'rosary');

  expect(rosary?.text.match(/^\d\. /gm)).toHaveLength(20);
});

test.each([
  ['2027-01-17', 'ordinary', 'Glorious'],
  ['2027-01-18', 'ordinary', 'Joyful'],
  ['2027-01-19', 'ordinary', 'Sorrowful'],
  ['2027-01-20', 'ordinary', 'Glorious'],
  ['2027-01-21', 'ordinary', 'Luminous'],
  ['2027-01-22', 'ordinary', 'Sorrowful'],
  ['2027-01-23', 'ordinary', 'Joyful'],
  ['2026-12-06', 'advent', 'Joyful'],
  ['2027-02-14', 'lent', 'Sorrowful'],
] as const)('%s (%s) has the %s Mysteries', (date, season, kind) => {
  expect(mysteriesOn(date, season, 'en').title).toBe(`The ${kind} Mysteries`);
});

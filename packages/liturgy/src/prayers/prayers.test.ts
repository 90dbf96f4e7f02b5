import { expect, test } from 'vitest';
import { mysteriesOn, searchPrayers, sortKeyOf, traditionalPrayers } from '.';

const idsFound = (typed: string, language: 'en' | 'es' = 'en') =>
  searchPrayers(traditionalPrayers(language), typed).map(({ id }) => id);

test('a title sorts without its article or accents', () => {
  expect([sortKeyOf('The Angelus', 'en'), sortKeyOf('El Ángelus', 'es')]).toEqual([
    'angelus',
    'angelus',
  ]);
});

test('the Spanish "A" is no article', () => {
  expect(sortKeyOf('A ti, José', 'es')).toBe('a ti jose');
});

test.each([
  ['contricion', 'es', 'act-of-contrition'],
  ['padrenuestro', 'es', 'our-father'],
  ["apostle's creed", 'en', 'apostles-creed'],
  ['St. Michael', 'en', 'saint-michael'],
  ['valley of tears', 'en', 'hail-holy-queen'],
  ['hail mary', 'en', 'hail-mary'],
  ["Lord's Prayer", 'en', 'our-father'],
  ['guardian angel', 'en', 'angel-of-god'],
  ['ángel de la guarda', 'es', 'angel-of-god'],
  ['Salve Regina', 'en', 'hail-holy-queen'],
  ['prayer to St. Michael', 'en', 'saint-michael'],
  ['oración a San José', 'es', 'saint-joseph'],
  ['oración al Espíritu Santo', 'es', 'come-holy-spirit'],
] as const)('searching for "%s" (%s) finds %s first', (typed, language, id) => {
  expect(idsFound(typed, language)[0]).toBe(id);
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

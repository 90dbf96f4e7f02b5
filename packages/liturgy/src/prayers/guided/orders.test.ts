import { expect, test } from 'vitest';
import { devotions, mysterySets, orderOf, stepsOf, stepsOfPart } from '.';
import { bundledArtworkIds, isTraditionalPrayer } from '..';
import { spellOutCitation } from '../../scripture/book-names';
import { languages } from '../../vocabulary';

const everyOrder = (language) =>
  devotions.flatMap((devotion) => mysterySets.map((set) => orderOf(devotion, set, language)));
const everyPart = (language) => everyOrder(language).flatMap(({ parts }) => parts);

test.each([
  ['rosary', 'hail-mary', 53],
  ['rosary', 'our-father', 6],
  ['chaplet', 'eternal-father', 5],
  ['chaplet', 'sorrowful-passion', 50],
  ['chaplet', 'holy-god', 3],
  ['stations', 'we-adore-thee', 14],
])('in the %s, %s is said %i times', (devotion, id, times) => {
  const steps = stepsOf(orderOf(devotion, 'joyful', 'en'));

  expect(steps.filter(({ prayerId }) => prayerId === id)).toHaveLength(times);
});

test('a decade of the Rosary opens with its mystery and closes with the Fatima Prayer', () => {
  const [, decade] = orderOf('rosary', 'joyful', 'en').parts;

  const said = stepsOfPart(decade).map(({ prayerId }) => prayerId ?? decade.meditation.title);

  expect(said).toEqual([
    'The Annunciation',
    'our-father',
    ...Array(10).fill('hail-mary'),
    'glory-be',
    'fatima-prayer',
  ]);
});

test('a Spanish ordinal agrees with its noun', () => {
  const thirds = devotions.map((devotion) => orderOf(devotion, 'sorrowful', 'es').parts[3].name);

  expect(thirds).toEqual(['Tercer misterio doloroso', 'Tercera decena', 'Tercera estación']);
});

test.each(languages)('no part lacks its ordinal in %s', (language) => {
  expect(everyPart(language).filter(({ name }) => name.includes('undefined'))).toEqual([]);
});

test('every prayer is in the prayer book', () => {
  const ids = everyOrder('en')
    .flatMap(stepsOf)
    .flatMap(({ prayerId }) => prayerId ?? []);

  expect(ids.filter((id) => !isTraditionalPrayer(id))).toEqual([]);
});

test('every painting is one whose details a phone keeps', () => {
  const ids = [...everyOrder('en'), ...everyPart('en')].flatMap(({ artworkId }) => artworkId ?? []);

  expect(ids.filter((id) => !bundledArtworkIds.has(id))).toEqual([]);
});

test('every citation names a book that can be spelled out', () => {
  const citations = everyPart('es').flatMap(({ meditation }) => meditation?.citation ?? []);

  expect(citations.filter((citation) => spellOutCitation(citation, 'es') === citation)).toEqual([]);
});

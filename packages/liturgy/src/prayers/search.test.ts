import { expect, test } from 'vitest';
import { indexPrayers, searchPrayers, traditionalPrayers } from '.';

const indexes = {
  en: indexPrayers(traditionalPrayers('en')),
  es: indexPrayers(traditionalPrayers('es')),
};

const idsFound = (typed: string, language: 'en' | 'es' = 'en') =>
  searchPrayers(indexes[language], typed).map(({ id }) => id);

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
  ['St. Michael prayer', 'en', 'saint-michael'],
  ['st michael pra', 'en', 'saint-michael'],
  ['the hail mary', 'en', 'hail-mary'],
  ['el padre nuestro', 'es', 'our-father'],
  ['el padre nuestro', 'en', 'our-father'],
  ['the our father', 'es', 'our-father'],
  ['el avemaría', 'es', 'hail-mary'],
  ['pater noster', 'en', 'our-father'],
  ['regina caeli laetare', 'en', 'regina-caeli'],
  ['prayer for the dead', 'en', 'eternal-rest'],
  ['oración por los difuntos', 'es', 'eternal-rest'],
  ['prayer for healing', 'en', 'for-the-sick'],
  ['remember o most gracious', 'en', 'memorare'],
  ['bless us o lord and these your gifts', 'en', 'grace-before-meals'],
  ['hail mary full of grace', 'en', 'hail-mary'],
  ['the angel of the lord declared', 'en', 'angelus'],
  ['virgen de guadalupe', 'es', 'our-lady-of-guadalupe'],
  ['la magnífica', 'es', 'magnificat'],
  ['la salve', 'es', 'hail-holy-queen'],
  ['el credo', 'es', 'apostles-creed'],
  ['salmo 91', 'es', 'qui-habitat'],
  ['psalm 23', 'en', 'the-lord-is-my-shepherd'],
  ['St Joseph', 'en', 'saint-joseph'],
  ['litany of saints', 'en', 'litany-of-the-saints'],
  ['lost things', 'en', 'saint-anthony'],
  ["St Michael's prayer", 'en', 'saint-michael'],
  ['how do I say the Angelus', 'en', 'angelus'],
  ['cómo se reza el ángelus', 'es', 'angelus'],
  ['before surgery', 'en', 'for-the-sick'],
  ['prayer for a sick friend', 'en', 'for-the-sick'],
] as const)('searching for "%s" (%s) finds %s first', (typed, language, id) => {
  expect(idsFound(typed, language)[0]).toBe(id);
});

test.each(['en', 'es'] as const)('each title in %s finds its own prayer first', (language) => {
  const missed = traditionalPrayers(language).filter(
    ({ id, title }) => idsFound(title, language)[0] !== id,
  );

  expect(missed.map(({ title }) => title)).toEqual([]);
});

test('an occasion finds its prayers', () => {
  expect(idsFound('funeral')).toEqual(expect.arrayContaining(['eternal-rest', 'in-paradisum']));
});

test.each([
  ['someone who died', 'en', 'eternal-rest'],
  ['bendecir la mesa', 'es', 'grace-before-meals'],
  ['latin', 'en', 'hail-mary'],
] as const)('what "%s" (%s) finds includes %s', (typed, language, id) => {
  expect(idsFound(typed, language)).toContain(id);
});

test('an author finds his prayers', () => {
  expect(idsFound('Aquinas')).toEqual(expect.arrayContaining(['adoro-te', 'before-study']));
});

test('words that no prayer has find nothing', () => {
  expect(idsFound('the parking lot')).toEqual([]);
});

import { expect, test } from 'vitest';
import { guessLanguage } from './guess-language';

test.each([
  ['Spanish Mass', 'es'],
  ['Misa dominical', 'es'],
  ['Misa en inglés', 'en'],
  ['Confessions (Vietnamese)', 'vi'],
  ['Misa bilingüe', null],
  ['Mass (English/Spanish)', null],
  ['Mass for the Polish Club', null],
  ['Italian Dinner', null],
])('the language of “%s” is %s', (title, language) => {
  expect(guessLanguage(title)).toBe(language);
});

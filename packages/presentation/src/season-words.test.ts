import { expect, test } from 'vitest';
import { describeSeason } from './season-words';

test.each([
  ['06-01/08-31', 'en', 'June to August'],
  ['12-01/02-29', 'en', 'December to February'],
  ['09-15/05-31', 'en', 'Sep 15 to May 31'],
  ['07-01/07-31', 'en', 'July only'],
  ['06-01/08-31', 'es', 'De junio a agosto'],
  ['10-15/05-31', 'es', 'Del 15 oct al 31 may'],
] as const)('%s in %s is "%s"', (season, language, words) => {
  expect(describeSeason(season, language)).toBe(words);
});

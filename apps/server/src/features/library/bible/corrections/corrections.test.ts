import type { Language } from '@parish/liturgy/vocabulary';
import { expect, test } from 'vitest';
import { correctVerse } from '.';

function corrected(language: Language, place: string, text: string): string {
  return correctVerse({ place, text, cited: '', separator: ' ' }, language).text;
}

test('a verse’s printed words are replaced', () => {
  expect(corrected('en', 'MAT 1:25', 'didn’t know her sexually until')).toBe(
    'didn’t know her until',
  );
});

test('a name is replaced wherever its chapter has it', () => {
  expect(corrected('es', 'MAT 1:12', 'Jechoniah, Jechoniah')).toBe('Jeconías, Jeconías');
});

test('a book’s correction is not made in another book', () => {
  expect(corrected('en', 'EPH 5:25', 'the assembly')).toBe('the Church');
  expect(corrected('en', 'PSA 22:22', 'the assembly')).toBe('the assembly');
});

test('another edition’s verse is left as it is', () => {
  expect(corrected('en', 'MAT 1:25', 'And he knew her not')).toBe('And he knew her not');
});

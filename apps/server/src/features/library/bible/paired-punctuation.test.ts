import { expect, test } from 'vitest';
import { withPunctuationPaired } from './paired-punctuation';

test('a bracket whose partner was cut away is dropped', () => {
  expect(withPunctuationPaired('Old) Anna (a prophet) came (she was', 'en')).toBe(
    'Old Anna (a prophet) came she was',
  );
});

test('a Spanish question that lost its start opens with its sentence', () => {
  expect(withPunctuationPaired('Él es mi luz. A quién temeré?', 'es')).toBe(
    'Él es mi luz. ¿A quién temeré?',
  );
});

test('a Spanish exclamation that lost its end closes with its sentence', () => {
  expect(withPunctuationPaired('¡Alaben al Señor. Él es bueno.', 'es')).toBe(
    '¡Alaben al Señor! Él es bueno.',
  );
});

test('an English question needs no opening mark', () => {
  expect(withPunctuationPaired('Whom shall I fear?', 'en')).toBe('Whom shall I fear?');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clip, shorten } from './shorten';

test('a text that just fits is left whole', () => {
  expect(shorten('Fish fry', 8)).toBe('Fish fry');
});

test.each([9, 10, 15])('a text shortened to %i ends after a whole word', (length) => {
  expect(shorten('Fish fry tonight', length)).toBe('Fish fry…');
});

test('writing without spaces is cut where the room ends', () => {
  expect(shorten(`Mass ${'彌撒'.repeat(50)}`, 60)).toHaveLength(60);
});

test('a clipped text is as many whole characters as fit', () => {
  const character = fc.constantFrom('a', 'e\u0301', '🙏', '🙏🏽', '👨‍👩‍👧', '🇲🇽', '✝️', '한');

  const property = fc.property(fc.array(character), fc.nat(30), (characters, length) => {
    const fitting = [...characters];
    while (fitting.join('').length > length) fitting.pop();

    expect(clip(characters.join(''), length)).toBe(fitting.join(''));
  });
  fc.assert(property, { seed: 1 });
});

test('a shortened text is never longer than was asked', () => {
  const texts = fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' });

  const property = fc.property(texts, fc.integer({ min: 1, max: 60 }), (text, length) => {
    expect(shorten(text, length).length).toBeLessThanOrEqual(length);
  });
  fc.assert(property, { seed: 1 });
});

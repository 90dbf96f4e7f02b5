import { expect, test } from 'vitest';
import { dialUrl } from './dial-url';

test('punctuation is not dialled', () => {
  expect(dialUrl('(217) 555-0100')).toBe('tel:2175550100');
});

test('an extension is dialled after a pause', () => {
  expect(dialUrl('217-555-0100 ext. 12')).toBe('tel:2175550100,12');
});

import { expect, test } from 'vitest';
import { growthThatFits } from './title-growth';

test('a title of short words has room to double', () => {
  expect(growthThatFits('San Juan de la Cruz', 19, 230)).toBeGreaterThan(2);
});

test('one long word holds a title back', () => {
  expect(growthThatFits('1 Tesalonicenses 5:16-24', 19, 230)).toBeLessThan(1.5);
});

test('a title never gets smaller than its usual size', () => {
  expect(growthThatFits('La Transfiguración del Señor', 27, 100)).toBe(1);
});

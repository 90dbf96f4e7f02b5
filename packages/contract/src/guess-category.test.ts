import { expect, test } from 'vitest';
import { guessCategory } from './guess-category';

test.each([
  ['Vigil MASS', 'mass'],
  ['Saturday Vigil', 'mass'],
  ['Prayer vigil for peace', 'event'],
  ['Santa Misa en español', 'mass'],
  ['Mass and Adoration', 'mass'],
  ['Confessions before Mass', 'confession'],
  ['Reconciliación', 'confession'],
  ['Adoración Eucarística', 'adoration'],
  ['Holy Hour', 'adoration'],
  ['Christmas bazaar', 'event'],
  ['Massage', 'event'],
  ['Coffee after the 9:00 Mass', 'event'],
  ['Café después de Misa', 'event'],
  ['Meet the Ruiz family about the funeral Mass', 'event'],
  ['Bank reconciliation', 'event'],
  ['No Mass today', 'event'],
  ['Liturgy of the Word (no 8:00 Mass)', 'event'],
  ['Rosario en lugar de la misa', 'event'],
  ['No school, Mass at 9', 'mass'],
])('“%s” is taken for: %s', (title, category) => {
  expect(guessCategory(title)).toBe(category);
});

import { expect, test } from 'vitest';
import { guessOccasion } from './guess-occasion';

test.each([
  'Funeral Mass: Ann Lee',
  'Mass of Christian Burial',
  'Memorial Mass for Ann Lee',
  'Misa de exequias',
  'Lee–Ortiz Wedding',
  'Nuptial Mass',
  'Boda de Ana y Luis',
  'QUINCEAÑERA de Sofía',
  'Misa de XV años',
])('"%s" is an occasion', (title) => {
  expect(guessOccasion(title)).toBe(true);
});

test.each([
  'All Souls Memorial Mass',
  'Memorial Mass for deceased parishioners',
  'Memorial Day Mass',
  'Mass: Memorial of St. Agnes',
  'Wedding Anniversary Mass',
  'Funeral ministry meeting',
  'Pláticas para quinceañera',
  'Misa del XV Domingo',
  'Easter Mass of the Resurrection: with choir',
  'Daily Mass, intention: the Lee wedding',
  'Confessions after the funeral',
])('"%s" is no occasion', (title) => {
  expect(guessOccasion(title)).toBe(false);
});

import { expect, test } from 'vitest';
import { plainShortName, suggestShortName } from './short-names';

const stMary = { name: 'St. Mary', city: 'Austin', region: 'TX' };

test.each([
  ['Saint Mary’s Catholic Church', 'Austin', 'stmaryaustin'],
  ['St. John the Baptist', 'Saint Paul', 'stjohnstpaul'],
  ['Church of the Holy Family', 'Waco', 'holyfamilywaco'],
  ['Cathedral Basilica of St. Louis', 'Tyler', 'stlouistyler'],
  ['Christ the King (Latin Mass)', 'Dallas', 'christthekingdallas'],
  ['Our Lady of Perpetual Help', 'San Antonio', 'ourladysanantonio'],
  ['Parroquia San José Obrero', 'Cañon City', 'sanjosecanoncity'],
  ['St. Ann', '', 'stanntx'],
  ['성당', 'Irving', 'parishirving'],
])('%s in “%s” is %s', (name, city, shortName) => {
  expect(suggestShortName({ name, city, region: 'TX' }, 1)).toBe(shortName);
});

test('a second attempt adds the state', () => {
  expect(suggestShortName(stMary, 2)).toBe('stmaryaustintx');
});

test('a third attempt adds a digit', () => {
  expect(suggestShortName(stMary, 3)).toMatch(/^stmaryaustin[2-9]$/);
});

test('case, spaces, accents and punctuation are ignored in what is typed', () => {
  expect(plainShortName(' San José-Austin. ')).toBe('sanjoseaustin');
});

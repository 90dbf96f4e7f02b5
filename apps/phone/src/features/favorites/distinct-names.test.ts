import { expect, test } from 'vitest';
import { withDistinctNames } from './distinct-names';

const mary = {
  name: 'St. Mary',
  street: '1 Elm St',
  city: 'Springfield',
  region: 'IL',
  postalCode: '62701',
};

const namesOf = (...parishes) => withDistinctNames(parishes).map(({ name }) => name);

test('a name that no other favorite has stays as it is', () => {
  expect(namesOf(mary, { ...mary, name: 'St. Anne' })).toEqual(['St. Mary', 'St. Anne']);
});

test.each([
  ['town', { city: 'Chatham' }, ['St. Mary, Springfield', 'St. Mary, Chatham']],
  ['state', { region: 'MO' }, ['St. Mary, Springfield, IL', 'St. Mary, Springfield, MO']],
  ['street', { street: '9 Oak St' }, ['St. Mary, 1 Elm St', 'St. Mary, 9 Oak St']],
  ['ZIP', { street: '', postalCode: '62704' }, ['St. Mary, 1 Elm St', 'St. Mary, 62704']],
])('two of one name are told apart by their %s', (_detail, difference, names) => {
  expect(namesOf(mary, { ...mary, ...difference })).toEqual(names);
});

test('two spellings of one name are told apart', () => {
  const other = { ...mary, name: 'Saint Mary’s', city: 'Chatham' };

  expect(namesOf(mary, other)).toEqual(['St. Mary, Springfield', 'Saint Mary’s, Chatham']);
});

import { expect, test } from 'vitest';
import { spellOutCitation, spokenBook } from './book-names';
import { books } from './books';

test.each([
  ['1 Jn 4:19-5:4', 'en', '1 John 4:19-5:4'],
  ['1 Jn 4:19-5:4', 'es', '1 Juan 4:19-5:4'],
  ['1 Sm 3:9; Jn 6:68c', 'es', '1 Samuel 3:9; Juan 6:68c'],
  ['cf. Lk 8:15', 'es', 'cf. Lucas 8:15'],
  ['See 2 Thes 2:14', 'en', 'See 2 Thessalonians 2:14'],
  ['Est C:12, 14-16', 'es', 'Ester C:12, 14-16'],
  ['Jude 17, 20b-25', 'es', 'Judas 17, 20b-25'],
  ['Didache 9:4', 'es', 'Didache 9:4'],
])('%s is spelled out in %s as %s', (citation, language, spelled) => {
  expect(spellOutCitation(citation, language)).toBe(spelled);
});

test('every book’s abbreviation is spelled out', () => {
  const spelled = books.map(({ abbreviation }) => spellOutCitation(`${abbreviation} 1:1`, 'en'));

  expect(spelled).toEqual(books.map(({ name }) => `${name} 1:1`));
});

test.each([
  ['Jl 2:12-18', 'en', 'Joel'],
  ['1 Jn 4:19-5:4', 'en', 'First John'],
  ['2 Cor 5:20-6:2', 'es', 'Segunda de Corintios'],
])('the book of %s is said in %s as %s', (citation, language, spoken) => {
  expect(spokenBook(citation, language)).toBe(spoken);
});

test('a verse that is not from scripture has no book to say', () => {
  expect(spokenBook('', 'en')).toBeUndefined();
});

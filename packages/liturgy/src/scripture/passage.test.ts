import { assert, expect, test } from 'vitest';
import { parseCitation } from './citation';
import { chaptersCited, joinVerses, versesCited, type BibleVerse } from './passage';

function citationOf(text: string) {
  const citation = parseCitation(text);
  assert(citation);

  return citation;
}

/** Cuts from a Bible that holds only the cited chapters, and whose verses say their own number. */
function numbersUnder(text: string) {
  const citation = citationOf(text);
  const cited = chaptersCited(citation);
  const chapters = [...new Set(cited.map(({ chapter }) => chapter))].sort((a, b) => a - b);
  const verses = chapters.flatMap((chapter) =>
    Array.from({ length: 100 }, (_, index) => ({
      chapter,
      verse: index + 1,
      through: index + 1,
      separator: ' ',
      text: `${chapter}:${index + 1}`,
    })),
  );

  const bible = new Map(cited.map(({ book }) => [book, verses]));

  return versesCited(citation, bible)?.map(joinVerses).join(' ');
}

function versesFromJohn(text: string, verses: Partial<BibleVerse>[]) {
  const john = verses.map((verse, index) => ({
    chapter: 1,
    verse: index + 1,
    through: index + 1,
    separator: ' ',
    text: '',
    ...verse,
  }));

  return versesCited(citationOf(text), new Map([['JHN', john]]))?.flat() ?? null;
}

function textFromJohn(text: string, verses: Partial<BibleVerse>[]) {
  const cited = versesFromJohn(text, verses);

  return cited && joinVerses(cited);
}

test.each([
  ['Jn 3:16-17', '3:16 3:17'],
  ['Ps 23:1', '23:1'],
  ['Ps 40:2', '40:1'],
  ['Ps 51:3-4', '51:1 51:2'],
  ['Ps 51:1-3', '51:1'],
  ['Ps 13:6', '13:5 13:6'],
  ['Jl 3:1-2', '2:28 2:29'],
  ['Mal 3:19-20a', '4:1 4:2'],
  ['Is 8:23-9:2', '9:1 9:2 9:3'],
  ['Is 63:17, 19b; 64:2', '63:17 64:1 64:3'],
  ['Dn 3:52, 53, 54, 55, 56', '3:52 3:53 3:54 3:56 3:55 3:57'],
  ['Dn 6:12', '6:11'],
  ['Est C:12, 14-15', '4:29 4:31 4:32'],
  ['Tb 8:7-9a', '8:7 8:8'],
  ['Sir 3:17-18, 20, 28-29', '3:17 3:18 3:21 3:29 3:30'],
  ['Sir 17:20-24', '17:24 17:25 17:26 17:27 17:28 17:29'],
  ['Rom 16:23-27', '16:23 14:24 14:25 14:26'],
  ['2 Cor 13:11-13', '13:11 13:12 13:13 13:14'],
  ['Mt 23:13-15', '23:13 23:15'],
  ['Jn 5:3-5', '5:3 5:5'],
])('the lectionary’s %s is our Bibles’ %s', (citation, numbers) => {
  expect(numbersUnder(citation)).toBe(numbers);
});

test('an addition to Esther whose place is not known has no text', () => {
  expect(numbersUnder('Est D:1')).toBeUndefined();
});

test('each verse is named as the lectionary cites it', () => {
  const verses = versesFromJohn('Jn 1:1-2a, 2b', [{ text: 'One.' }, { text: 'Two.' }]);

  expect(verses?.map(({ cited }) => cited)).toEqual(['Jn 1:1', 'Jn 1:2a', 'Jn 1:2b']);
});

test('lines and stanzas between verses are kept', () => {
  const verses = [
    { separator: '\n\n', text: 'One' },
    { separator: '\n', text: 'Two' },
    { separator: '\n\n', text: 'Three' },
  ];

  expect(textFromJohn('Jn 1:1-3', verses)).toBe('One\nTwo\n\nThree');
});

test('the second of two verses that are run together gives both', () => {
  expect(textFromJohn('Jn 1:2', [{ through: 2, text: 'One and two.' }])).toBe('One and two.');
});

test('an empty verse leaves no gap', () => {
  expect(textFromJohn('Jn 1:1-3', [{ text: 'One.' }, {}, { text: 'Three.' }])).toBe('One. Three.');
});

test('a passage that the Bible has only part of has no text', () => {
  expect(textFromJohn('Jn 1:1-2', [{ text: 'One.' }])).toBeNull();
});

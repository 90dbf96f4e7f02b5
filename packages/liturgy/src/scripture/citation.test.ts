import fc from 'fast-check';
import { expect, test } from 'vitest';
import { books } from './books';
import { citationKey, parseCitation } from './citation';

function rangesOf(text: string) {
  return parseCitation(text)?.ranges.map(
    ({ book, from, to }) =>
      `${book} ${from.chapter}:${from.verse}${from.part} to ${to.chapter}:${to.verse}${to.part}`,
  );
}

test.each([
  ['1 Sm 3:3b-10, 19', ['1SA 3:3b to 3:10', '1SA 3:19 to 3:19']],
  ['Acts 17:15, 22-18:1', ['ACT 17:15 to 17:15', 'ACT 17:22 to 18:1']],
  ['Jon 1:1-2:2, 11', ['JON 1:1 to 2:2', 'JON 2:11 to 2:11']],
  ['Zep 2:3; 3:12-13', ['ZEP 2:3 to 2:3', 'ZEP 3:12 to 3:13']],
  ['Jdt 13:18bcde, 19', ['JDT 13:18bcde to 13:18bcde', 'JDT 13:19 to 13:19']],
  ['1 Sm 3:9; Jn 6:68c', ['1SA 3:9 to 3:9', 'JHN 6:68c to 6:68c']],
  ['Jn 17:17b, a', ['JHN 17:17b to 17:17b', 'JHN 17:17a to 17:17a']],
  ['Jude 17, 20b-25', ['JUD 1:17 to 1:17', 'JUD 1:20b to 1:25']],
  ['Est C:12, 14-16', ['ESG C:12 to C:12', 'ESG C:14 to C:16']],
  ['Psalm 1:1–2, 4 and 6', ['PSA 1:1 to 1:2', 'PSA 1:4 to 1:4', 'PSA 1:6 to 1:6']],
])('%s is read as %j', (text, ranges) => {
  expect(rangesOf(text)).toEqual(ranges);
});

test('Hb is Habakkuk, not Hebrews', () => {
  expect(rangesOf('Hb 1:2')).toEqual(['HAB 1:2 to 1:2']);
});

test('"cf." marks a passage as adapted', () => {
  expect(parseCitation('cf. Lk 1:28')).toEqual({ ...parseCitation('Lk 1:28'), adapted: true });
});

test.each([
  '',
  'Jn',
  'Jn 3',
  'Jn 3:',
  '3:16',
  'Hezekiah 3:16',
  'Jn 3:16,',
  'Jn 3:0',
  'Jn 3:18-16',
  'Jn 4:1-3:16',
  'Jn 3:1-2-3',
  'Jn C:12',
  'Jn 3:16 or 17',
])('"%s" is refused', (text) => {
  expect(parseCitation(text)).toBeNull();
});

test('two spellings of a citation have one key', () => {
  expect(citationKey('John 17:17b, a')).toBe(citationKey('Jn 17:17b, 17a'));
});

test('part of a verse has another key than the whole', () => {
  expect(citationKey('Jn 17:17b')).not.toBe(citationKey('Jn 17:17'));
});

test('every verse listed in a citation of any book comes back, in order', () => {
  const number = fc.integer({ min: 1, max: 176 });
  const verse = fc.record({ verse: number, part: fc.constantFrom('', 'a', 'bcde') });
  const verses = fc.array(verse, { minLength: 1 });

  fc.assert(
    fc.property(fc.constantFrom(...books), number, verses, (book, chapter, cited) => {
      const list = cited.map(({ verse, part }) => `${verse}${part}`).join(', ');

      const citation = parseCitation(`${book.abbreviation} ${chapter}:${list}`);

      expect(citation?.ranges).toEqual(
        cited.map((end) => ({ book: book.id, from: { chapter, ...end }, to: { chapter, ...end } })),
      );
    }),
    { seed: 1 },
  );
});

test('no text makes the parser throw', () => {
  const piece = fc.constantFrom(
    'Jn ',
    'Est ',
    'cf. ',
    'C',
    '3',
    '16',
    'b',
    ':',
    '-',
    ',',
    ';',
    ' ',
  );

  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => {
      expect(() => parseCitation(text)).not.toThrow();
    }),
    { seed: 1 },
  );
});

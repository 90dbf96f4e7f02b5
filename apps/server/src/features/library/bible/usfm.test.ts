import fc from 'fast-check';
import { expect, test } from 'vitest';
import { usfmVerses } from './usfm';

function versesOf(...lines: string[]) {
  return usfmVerses(['\\id PSA', '\\h Psalms', '\\c 3', ...lines].join('\r\n'));
}

function textsOf(...lines: string[]) {
  return versesOf(...lines).map(({ text }) => text);
}

test('a verse of poetry keeps its lines', () => {
  expect(textsOf('\\q1', '\\v 1 One,  ', '\\q2 two.')).toEqual(['One,\ntwo.']);
});

test('each verse knows whether a space, a line or a stanza parts it from the last', () => {
  const verses = versesOf('\\v 1 a', '\\v 2 b', '\\q1', '\\v 3 c', '\\b', '\\q1', '\\v 4 d');

  expect(verses.slice(1).map(({ separator }) => separator)).toEqual([' ', '\n', '\n\n']);
});

test('footnotes and cross references are left out', () => {
  const line = String.raw`\v 1 One\f + \fr 3:1 \ft or, \+wh uno\+wh*\f* two.\x + \xt Mark 1:1\x*`;

  expect(textsOf(line)).toEqual(['One two.']);
});

test('headings and speakers are left out', () => {
  const lines = ['\\v 1 One.', '\\d A \\w Psalm|strong="H1"\\w*.', '\\sp Lover', '\\v 2 Two.'];

  expect(textsOf(...lines)).toEqual(['One.', 'Two.']);
});

test('verses that are run together keep both numbers', () => {
  expect(versesOf('\\v 15-16 Both.')).toMatchObject([{ chapter: 3, verse: 15, through: 16 }]);
});

test('a verse that holds only a footnote is empty', () => {
  expect(textsOf('\\v 1 \\f + \\ft Omitted.\\f*')).toEqual(['']);
});

test('words come out the same however they are tagged', () => {
  const tagging = fc.constantFrom(
    (word: string) => word,
    (word: string) => `\\w ${word}|strong="H1"\\w*`,
    (word: string) => `\\wj \\+w ${word}|strong="G1"\\+w*\\wj*`,
    (word: string) => `${word}\\f + \\ft A note.\\f*`,
  );
  const words = fc.array(fc.tuple(fc.stringMatching(/^[a-zñ’,]+$/), tagging), { minLength: 1 });

  fc.assert(
    fc.property(words, (tagged) => {
      const line = `\\v 1 ${tagged.map(([word, tag]) => tag(word)).join(' ')}`;

      expect(textsOf(line)).toEqual([tagged.map(([word]) => word).join(' ')]);
    }),
    { seed: 1 },
  );
});

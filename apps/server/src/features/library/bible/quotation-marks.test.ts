import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withQuotationsPaired } from './quotation-marks';

test.each([
  [
    'a speech that runs on is closed',
    'He said, “Go and say, ‘Peace.',
    'He said, “Go and say, ‘Peace.’”',
  ],
  ['a speech that began earlier is opened', 'Follow me.” He rose.', '“Follow me.” He rose.'],
  [
    'a speech opens after the paragraph that names its speaker',
    'Peter said:\n\nYou know it.”',
    'Peter said:\n\n“You know it.”',
  ],
  [
    'a speech ends before the paragraph in which another begins',
    'God said, “I have come.\n\nMoses said, “Who am I?”',
    'God said, “I have come.”\n\nMoses said, “Who am I?”',
  ],
  ['a further paragraph does not repeat the mark', '“Ask.\n\n“Seek.”', '“Ask.\n\nSeek.”'],
  [
    'a line of poetry may begin a quotation within a speech',
    '“David said,\n‘The Lord said,\n“Sit.”’”',
    '“David said,\n‘The Lord said,\n“Sit.”’”',
  ],
  ['a speech within a speech is marked once if it is all', '“‘Be holy.', '“Be holy.”'],
  ['single marks with none around them become double', 'You say, ‘Why?’', 'You say, “Why?”'],
  ['an inner speech that began earlier loses its mark', '“Be holy.’”', '“Be holy.”'],
  [
    'an apostrophe closes nothing',
    '“Say, ‘Don’t leave Jesus’ feet',
    '“Say, ‘Don’t leave Jesus’ feet’”',
  ],
  ['a quoted “Yes” is not a possessive', '“Let your ‘Yes’ be yes.”', '“Let your ‘Yes’ be yes.”'],
])('in English, %s', (_name, passage, paired) => {
  expect(withQuotationsPaired(passage, 'en')).toBe(paired);
});

test.each([
  [
    'a further paragraph may quote another speaker',
    '“Salió.\n\n“Dijo: “Vayan”. Y fueron”.',
    '“Salió.\n\nDijo: ‘Vayan’. Y fueron”.',
  ],
  ['a further sentence loses its opening mark', '“Oigan. “Sepan”.', '“Oigan. Sepan”.'],
  ['angle marks are paired', 'Jesús dijo: «Síganme.', 'Jesús dijo: «Síganme.»'],
  ['a further paragraph loses its closing mark', '«Pidan.\n\n»Busquen».', '«Pidan.\n\nBusquen».'],
  ['a mark after an s is not an apostrophe', '“Son ‘dioses’ todos”.', '“Son ‘dioses’ todos”.'],
  [
    'double marks inside double become single',
    '“Se dijo: “No mates”. Amen”.',
    '“Se dijo: ‘No mates’. Amen”.',
  ],
])('in Spanish, %s', (_name, passage, paired) => {
  expect(withQuotationsPaired(passage, 'es')).toBe(paired);
});

const pieces = fc.constantFrom('“', '”', '‘', '’', '«', '»', 'paz', ' ', '.', ':', '\n', '\n\n');
const passages = fc.array(pieces, { maxLength: 40, size: 'max' }).map((all) => all.join(''));
const seeded = { seed: 1, numRuns: 500 };

function withoutPairs(marks: string): string {
  const fewer = marks.replace(/“”|‘’|«»/g, '');

  return fewer === marks ? marks : withoutPairs(fewer);
}

test('the marks of any passage come out paired and nested', () => {
  fc.assert(
    fc.property(passages, (passage) => {
      const marks = withQuotationsPaired(passage, 'es').replace(/[^“”‘’«»]/g, '');

      expect(withoutPairs(marks)).toBe('');
    }),
    seeded,
  );
});

test('nothing but quotation marks is changed', () => {
  const unmarked = (text: string) => text.replace(/[“”‘’«»]/g, '');

  fc.assert(
    fc.property(passages, (passage) => {
      expect(unmarked(withQuotationsPaired(passage, 'es'))).toBe(unmarked(passage));
    }),
    seeded,
  );
});

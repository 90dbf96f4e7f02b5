import { expect, test } from 'vitest';
import { splitIntoUtterances } from './utterances';

test('a text within the limit is spoken whole', () => {
  expect(splitIntoUtterances('Jesus wept.', 11)).toEqual(['Jesus wept.']);
});

test('a longer text is cut after a sentence rather than inside the next', () => {
  expect(splitIntoUtterances('Jesus wept. See how he loved him!', 25)).toEqual([
    'Jesus wept. ',
    'See how he loved him!',
  ]);
});

test('a word longer than the limit loses no letters', () => {
  expect(splitIntoUtterances('Alleluia', 3)).toEqual(['All', 'elu', 'ia']);
});

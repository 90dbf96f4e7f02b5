import { expect, test } from 'vitest';
import { sungWordsIn } from './sung-words';

test('a refrain is what its cut keeps, set as a sentence', () => {
  const verse = 'Simón Pedro dijo: “Señor, ¿a quién iremos? Tú tienes palabras de vida eterna.”';

  expect(sungWordsIn(verse, 'Tú tienes … eterna')).toBe('Tú tienes palabras de vida eterna.');
});

test('a refrain from two verses takes a sentence from each', () => {
  const verses = 'Rejoice, you righteous!\nPraise is fitting.\n\nSing a new song.\nPlay well!';

  expect(sungWordsIn(verses, 'Rejoice … righteous + Sing … song')).toBe(
    'Rejoice, you righteous. Sing a new song.',
  );
});

test('a verse that the cut does not fit is given whole', () => {
  const verse = 'To whom shall we go? Thou hast the words.';

  expect(sungWordsIn(verse, 'You have … life')).toBe(verse);
});

test.each([
  ['let the peoples\npraise you,', 'Let the peoples praise you.'],
  ['“Blessed are the poor.”', 'Blessed are the poor.'],
  ['“Blessed are the poor.', 'Blessed are the poor.'],
  ['They said, “Let us go!”', 'They said, “Let us go!”'],
])('the whole verse %j is set as the sentence %j', (verse, sentence) => {
  expect(sungWordsIn(verse, undefined)).toBe(sentence);
});

import { expect, test } from 'vitest';
import { sungWordsIn } from './sung-words';

test('a refrain runs from its first listed words to its last', () => {
  const verse = 'Simón Pedro dijo: “Señor, ¿a quién iremos? Tú tienes palabras de vida eterna.”';

  expect(sungWordsIn(verse, 'response', 'Jn 6:68c', 'es')).toBe(
    'Tú tienes palabras de vida eterna.',
  );
});

test('a refrain that the liturgy rewords is cut in the same way', () => {
  const verse = 'Hannah prayed, and said,\n“My heart exults in the LORD!\nMy horn is exalted.”';

  expect(sungWordsIn(verse, 'response', 'cf. 1 Sm 2:1', 'en')).toBe('My heart exults in the LORD.');
});

test('a refrain from two verses takes a sentence from each', () => {
  const verses = 'Rejoice, you righteous!\nPraise is fitting.\n\nSing a new song.\nPlay well!';

  expect(sungWordsIn(verses, 'response', 'Ps 33:1a, 3a', 'en')).toBe(
    'Rejoice, you righteous. Sing a new song.',
  );
});

test('a verse that lacks the listed words is given whole', () => {
  const verse = 'To whom shall we go? Thou hast the words.';

  expect(sungWordsIn(verse, 'response', 'Jn 6:68c', 'en')).toBe(verse);
});

test.each([
  ['let the peoples\npraise you,', 'Let the peoples praise you.'],
  ['“Blessed are the poor.”', 'Blessed are the poor.'],
  ['They said, “Let us go!”', 'They said, “Let us go!”'],
])('the whole verse %j is set as the sentence %j', (verse, sentence) => {
  expect(sungWordsIn(verse, 'response', 'Ps 1:1', 'en')).toBe(sentence);
});

test('an acclamation may take other words of a verse than a refrain does', () => {
  const verse = 'Jesus said, “I am the light. He who follows me will have life.”';

  expect(sungWordsIn(verse, 'acclamation', 'Jn 8:12', 'en')).toBe(
    'I am the light. He who follows me will have life.',
  );
});

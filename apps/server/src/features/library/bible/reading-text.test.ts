import { expect, test } from 'vitest';
import { readingText } from './reading-text';

/** Reads in English from a Bible in which each range of the citation is one verse. */
function read(citation: string, verses: Record<string, string>) {
  const ranges = Object.entries(verses).map(([cited, text]) => [
    { cited, place: cited, separator: ' ', text },
  ]);

  return readingText(citation, ranges, 'en');
}

test('a reading stops where its part verse does', () => {
  const verses = { 'Is 58:9a': 'He will say, Here I am. If you take away the yoke;' };

  expect(read('Is 58:1-9a', verses)).toBe('He will say, Here I am.');
});

test('a reading that begins inside a speech names the speaker', () => {
  const verses = { 'Lk 9:22': 'saying, “The Son of Man must suffer.”' };

  expect(read('Lk 9:22-25', verses)).toBe(
    'Jesus said to his disciples: “The Son of Man must suffer.”',
  );
});

test('an opening that does not fit another edition is left out', () => {
  const verses = { 'Phil 2:6': 'who, being in the form of God, thought it not robbery.' };

  expect(read('Phil 2:6-11', verses)).toBe(
    'Who, being in the form of God, thought it not robbery.',
  );
});

test('a verse has no opening in the middle of a reading', () => {
  const verses = {
    'Jn 15:27': 'You will testify.',
    'Jn 16:12': 'I still have many things to say.',
  };

  expect(read('Jn 15:27; 16:12', verses)).toBe(
    'You will testify.\n\nI still have many things to say.',
  );
});

test('a speech follows its speaker across a gap', () => {
  const verses = {
    'Acts 10:34a': 'Peter opened his mouth and said, “Truly I perceive;',
    'Acts 10:37': 'you yourselves know what happened.”',
  };

  expect(read('Acts 10:34a, 37-43', verses)).toBe(
    'Peter opened his mouth and said, “You yourselves know what happened.”',
  );
});

test('a speech that resumes after a gap stays one speech', () => {
  const verses = { 'Lk 21:28': 'He said, “Lift up your heads.”', 'Lk 21:34': '“Be careful.”' };

  expect(read('Lk 21:28, 34', verses)).toBe('He said, “Lift up your heads.\n\nBe careful.”');
});

test('a sentence runs on across a gap', () => {
  const verses = { 'Lk 3:34': 'He was the son of Jacob,', 'Lk 3:38': 'the son of Adam.' };

  expect(read('Lk 3:34, 38', verses)).toBe('He was the son of Jacob, the son of Adam.');
});

test('a sentence that a gap breaks off is closed', () => {
  const verses = { 'Mt 18:5': 'Whoever receives a child receives me,', 'Mt 18:10': 'Take care.' };

  expect(read('Mt 18:5, 10', verses)).toBe('Whoever receives a child receives me.\n\nTake care.');
});

test('a reading ends with a full stop', () => {
  expect(read('Jn 7:53', { 'Jn 7:53': 'Everyone went home,' })).toBe('Everyone went home.');
});

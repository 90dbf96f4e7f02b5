import { expect, test } from 'vitest';
import { passageText } from './passage-text';

function reading(citation: string, texts: string[]): string | undefined {
  const verses = texts.map((text, index) => ({
    chapter: 1,
    verse: index + 1,
    through: index + 1,
    separator: ' ',
    text,
  }));

  return passageText({ citation, form: 'reading' }, new Map([['NUM', verses]]), 'en');
}

test('a speech that ends in a skipped verse is closed before the gap', () => {
  const text = reading('Nm 1:1, 3', ['He said, “Go.', 'Take nothing.”', 'They went.']);

  expect(text).toBe('He said, “Go.”\n\nThey went.');
});

test('a speech that begins in a skipped verse is opened after the gap', () => {
  const text = reading('Nm 1:1, 3', ['He stood up.', 'He said, “Listen.', 'Be holy.']);

  expect(text).toBe('He stood up.\n\n“Be holy.”');
});

test('a speech that runs through a gap stays one speech', () => {
  const text = reading('Nm 1:1, 3', ['He said, “Go.', 'Take nothing.', 'Greet no one.']);

  expect(text).toBe('He said, “Go.\n\nGreet no one.”');
});

test('a speech that breaks off at a gap ends with a full stop', () => {
  const text = reading('Nm 1:1, 3', ['He said, “Go;', 'take nothing.”', 'They went.']);

  expect(text).toBe('He said, “Go.”\n\nThey went.');
});

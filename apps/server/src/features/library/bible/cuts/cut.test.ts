import { expect, test } from 'vitest';
import { applyCut, whole } from './cut';

const verse = 'But when he came, they ran to meet him. It was night.';

test.each([
  ['they ran … him.', 'they ran to meet him.'],
  ['… meet him.', 'But when he came, they ran to meet him.'],
  ['they ran to …', 'they ran to meet him. It was night.'],
  ['when he came, + It was night', 'when he came, It was night'],
  ['when [Jesus] came, they ran', 'when Jesus came, they ran'],
  [whole, verse],
])('the cut %j keeps %j', (cut, kept) => {
  expect(applyCut(verse, cut)).toBe(kept);
});

test('a speech that our own words open begins with a capital', () => {
  expect(applyCut('For whoever asks receives.', '[Jesus said: “]whoever asks …')).toBe(
    'Jesus said: “Whoever asks receives.',
  );
});

test('a cut finds words on either side of a line break, and keeps the break', () => {
  expect(applyCut('Sing to him,\nall the earth.\nBless him.', '… him, all the earth.')).toBe(
    'Sing to him,\nall the earth.',
  );
});

test('a cut does not end inside a longer word', () => {
  expect(applyCut('Él salió con la sal. Volvió.', 'Él … sal')).toBe('Él salió con la sal');
});

test.each(['they walked …', 'they ran … the Lord', 'when he came + It was day', 'night … when'])(
  'the cut %j does not fit',
  (cut) => {
    expect(applyCut(verse, cut)).toBeUndefined();
  },
);

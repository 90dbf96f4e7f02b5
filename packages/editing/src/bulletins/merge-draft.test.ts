import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf } from './edition-draft';
import { mergeDraft } from './merge-draft';

const saved = (texts, fields = {}) => ({
  title: 'Epiphany',
  editionDate: '2027-01-03',
  coverArtId: null,
  blocks: texts.map((text) => ({ type: 'paragraph', text })),
  pages: [],
  version: 2,
  ...fields,
});

const opened = () => draftOf(saved(['a', 'b', 'c'], { version: 1 }));

/** Both editors began from a, b and c. One of my blocks is known by its first letter. */
function merged(mine, theirs) {
  const draft = opened();
  const keyOf = (text) => draft.blocks.find((block) => block.text === text[0])?.key ?? text;
  const blocks = mine.map((text) => ({ type: 'paragraph', text, key: keyOf(text) }));

  return mergeDraft({ ...draft, blocks }, saved(theirs)).blocks.map(({ text }) => text);
}

test.each([
  ['changes to neighbouring blocks keep their places', 'a1 b c', 'a b2 c', 'a1 b2 c'],
  ['a block that both changed is kept in both versions', 'a b1 c', 'a b2 c', 'a b1 b2 c'],
  ['a change that both made is kept once', 'a b1 c', 'a b1 c', 'a b1 c'],
  ['blocks that each added are kept', 'x a b c', 'a b c y', 'x a b c y'],
  ['blocks that each removed stay removed', 'b c', 'a b', 'b'],
  ['a block that I changed and they removed is kept', 'a b1 c', 'a c', 'a b1 c'],
  ['a block that they changed and I removed is kept', 'a c', 'a b2 c', 'a b2 c'],
  ['their new order is kept with my change', 'a1 b c', 'c a b', 'c a1 b'],
  ['my new order is kept with their addition', 'c a b', 'a y b c', 'c a y b'],
])('%s', (_name, mine, theirs, expected) => {
  expect(merged(mine.split(' '), theirs.split(' ')).join(' ')).toBe(expected);
});

test('my title is kept with their cover', () => {
  const mine = { ...opened(), title: 'Three Kings' };

  const draft = mergeDraft(mine, saved(['a', 'b', 'c'], { coverArtId: 'magi' }));

  expect(draft).toMatchObject({ title: 'Three Kings', coverArtId: 'magi' });
});

test('whatever either editor wrote is there exactly once', () => {
  const myBlocks = fc.shuffledSubarray(['a', 'b1', 'c', 'x1']);
  const theirBlocks = fc.shuffledSubarray(['a', 'b', 'c', 'a2', 'y2']);
  const written = (texts) => texts.filter((text) => /\d/.test(text)).sort();

  fc.assert(
    fc.property(myBlocks, theirBlocks, (mine, theirs) => {
      expect(written(merged(mine, theirs))).toEqual(written([...mine, ...theirs]));
    }),
    { seed: 1 },
  );
});

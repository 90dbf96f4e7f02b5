import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf, withTry } from './edition-draft';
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

function typedAfterLostReply() {
  const withNew = (draft, text) => ({
    ...draft,
    blocks: [...draft.base.blocks, { type: 'paragraph', text, key: 'new' }],
  });

  return withNew(
    withTry(withNew(opened(), 'Dear'), () => 'spare'),
    'Dear friends',
  );
}

test('my own save, whose reply was lost, is not taken for a colleague’s', () => {
  const mine = typedAfterLostReply();

  const draft = mergeDraft(mine, saved(['a', 'b', 'c', 'Dear']));

  expect(draft).toMatchObject({ blocks: mine.blocks, isMerged: false, base: { version: 2 } });
});

test('my paragraph is not doubled when a colleague saved on top of my lost save', () => {
  const { blocks } = mergeDraft(typedAfterLostReply(), saved(['a2', 'b', 'c', 'Dear']));

  expect(blocks.map(({ text }) => text)).toEqual(['a2', 'b', 'c', 'Dear friends']);
});

test('their change to a page that I left out is set aside with that page', () => {
  const page = { number: 1, imageUrl: '/v1/images/page', shownAs: 'text', setAside: [] };
  const onPage = (text) => [{ type: 'paragraph', text, page: 1 }];
  const mine = {
    ...draftOf(saved([], { blocks: onPage('a'), pages: [page], version: 1 })),
    blocks: [],
    pages: [{ ...page, shownAs: 'leftOut', setAside: onPage('a') }],
  };

  const draft = mergeDraft(mine, saved([], { blocks: onPage('a2'), pages: [page] }));

  expect(draft).toMatchObject({
    blocks: [],
    pages: [{ setAside: [{ text: 'a' }, { text: 'a2' }] }],
  });
});

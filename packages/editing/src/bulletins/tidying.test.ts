import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeBlockType, joinBlocks, splitBlock, wordBlockTypes } from './tidying';

const paragraph = (text) => ({ type: 'paragraph', text });
const heading = (text) => ({ type: 'heading', text });

const masses = {
  type: 'schedule',
  title: 'Masses',
  rows: [
    { label: 'Sun, Jan 10', value: '8:00 AM · Mass\nIntention: Ann Lee\n10:30 AM · Mass' },
    { label: 'Confession', value: 'By appointment' },
  ],
  text: 'All are welcome.',
};

test('a schedule that becomes a paragraph can become the same schedule again', () => {
  expect(changeBlockType(changeBlockType(masses, 'paragraph'), 'schedule')).toEqual(masses);
});

test('lines of days and times become rows', () => {
  const { rows } = changeBlockType(paragraph('Saturday 5 p.m.\nSunday 8:00, 10:30'), 'schedule');

  expect(rows).toEqual([
    { label: 'Saturday', value: '5 p.m.' },
    { label: 'Sunday', value: '8:00, 10:30' },
  ]);
});

test('a paragraph’s first line becomes an announcement’s headline', () => {
  const block = changeBlockType(paragraph('Fish fry\nFriday in the hall'), 'announcement');

  expect(block).toMatchObject({ title: 'Fish fry', text: 'Friday in the hall' });
});

test.each([
  [paragraph('Dear friends'), paragraph('in Christ'), paragraph('Dear friends in Christ')],
  [heading('From the'), heading('Pastor'), heading('From the Pastor')],
  [heading('ALL ARE'), paragraph('welcome.'), paragraph('ALL ARE welcome.')],
  [paragraph('• Soup\n• Bread'), paragraph('• Tea'), paragraph('• Soup\n• Bread\n• Tea')],
])('%j and %j join as %j', (above, below, joined) => {
  expect(joinBlocks(above, below)).toEqual(joined);
});

test('both halves of a split block stay on its page', () => {
  expect(splitBlock({ ...heading('Lent It begins soon.'), page: 2 }, 4)).toEqual([
    { ...heading('Lent'), page: 2 },
    { ...paragraph('It begins soon.'), page: 2 },
  ]);
});

test('a block is not split at its very end', () => {
  expect(splitBlock(paragraph('Amen. '), 5)).toBeUndefined();
});

const anyText = fc
  .array(
    fc.constantFrom('Sunday ', 'misa ', '8:00 AM ', 'Note: ', 'Intention: ', '\n', '\n\n', '\t'),
  )
  .map((pieces) => pieces.join(''));

const anyBlock = fc.oneof(
  fc.record({ type: fc.constantFrom('heading', 'paragraph'), text: anyText }),
  fc.record({ type: fc.constant('announcement'), title: anyText, text: anyText }),
  fc.record({
    type: fc.constant('schedule'),
    title: anyText,
    rows: fc.array(fc.record({ label: anyText, value: anyText }), { maxLength: 3 }),
    text: anyText,
  }),
);

/** The words that a reader is shown, in any order. */
function wordsOf(...blocks) {
  const shown = blocks.flatMap(({ type, title, rows = [], text }) => [
    type === 'announcement' || type === 'schedule' ? title : '',
    ...(type === 'schedule' ? rows.flatMap(({ label, value }) => [label, value]) : []),
    text,
  ]);

  return (shown.join(' ').match(/\w+/g) ?? []).sort();
}

test('no change of type loses a word', () => {
  fc.assert(
    fc.property(anyBlock, fc.constantFrom(...wordBlockTypes), (block, type) => {
      expect(wordsOf(changeBlockType(block, type))).toEqual(wordsOf(block));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('no join loses a word', () => {
  fc.assert(
    fc.property(anyBlock, anyBlock, (above, below) => {
      expect(wordsOf(joinBlocks(above, below))).toEqual(wordsOf(above, below));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('no split loses a letter', () => {
  const lettersOf = (...blocks) =>
    wordsOf(...blocks)
      .join('')
      .split('')
      .sort();

  fc.assert(
    fc.property(anyBlock, fc.nat(12), (block, cursor) => {
      expect(lettersOf(...(splitBlock(block, cursor) ?? [block]))).toEqual(lettersOf(block));
    }),
    { seed: 1, numRuns: 500 },
  );
});

import { expect, test } from 'vitest';
import { editionOf, rowsOf, textsOf } from '../../support/read-word';
import {
  mergedWithAbove,
  paragraph,
  paragraphOf,
  part,
  run,
  table,
} from '../../support/word-document';

const struck = (text) => run(text, '<w:strike/>');
const struckLine = (text) => paragraphOf(struck(text));
const cells = (...texts) => texts.map(paragraph);

const styles = part(
  'styles',
  'w:styles',
  '<w:style w:styleId="Off"><w:rPr><w:strike/></w:rPr></w:style>',
);

test.each([
  ['one line', '<w:strike/>'],
  ['two lines', '<w:dstrike/>'],
  ['a style', '<w:rStyle w:val="Off"/>'],
])('words struck out with %s are left out and reported', async (_means, properties) => {
  const line = paragraphOf(run('Meet in the ') + run('hall', properties) + run(' gym.'));

  expect(await editionOf([line], [styles])).toMatchObject({
    blocks: [{ text: 'Meet in the gym.' }],
    struckOut: ['hall'],
  });
});

test('words that undo the strike of their paragraph’s style are kept', async () => {
  const line = paragraphOf(
    run('Bingo ') + run('Sold out', '<w:strike w:val="0"/>'),
    '<w:pStyle w:val="Off"/>',
  );

  expect(await textsOf([line], [styles])).toEqual(['Sold out']);
});

test('a passage that Word stores in parts is reported whole', async () => {
  const { struckOut } = await editionOf([paragraphOf(struck('8:0') + struck('0 Mass'))]);

  expect(struckOut).toEqual(['8:00 Mass']);
});

test('a struck-out link leaves no address', async () => {
  const link = { id: 'link', type: 'hyperlink', target: 'https://example.org/tickets' };
  const line = paragraphOf(
    `<w:hyperlink r:id="link">${struck('Tickets')}</w:hyperlink>${run(' Sold out')}`,
  );

  expect(await textsOf([line], [link])).toEqual(['Sold out']);
});

test('a day whose only Mass is struck out keeps its place, with no time', async () => {
  const rows = await rowsOf([
    paragraphOf(run('Monday\t') + struck('8:00')),
    paragraph('Tuesday\t9:00'),
  ]);

  expect(rows).toEqual([
    ['Monday', ''],
    ['Tuesday', '9:00'],
  ]);
});

test.each([
  ['line', [struckLine('Monday\t8:00'), paragraph('Tuesday\t9:00')]],
  ['table row', [table([['Monday', '8:00'].map(struckLine), cells('Tuesday', '9:00')])]],
])('a wholly struck-out %s leaves nothing', async (_kind, body) => {
  expect(await rowsOf(body)).toEqual([['Tuesday', '9:00']]);
});

test.each([
  ['line', [paragraph('Sunday\t9:00'), struckLine('Monday\t8:00'), paragraph('\t6:00')]],
  [
    'table row',
    [
      table([
        cells('Sunday', '9:00'),
        ['Monday', '8:00'].map(struckLine),
        [mergedWithAbove, paragraph('6:00')],
      ]),
    ],
  ],
])('the time beneath a struck-out %s stays on its own day', async (_kind, body) => {
  expect(await rowsOf(body)).toEqual([
    ['Sunday', '9:00'],
    ['Monday', '6:00'],
  ]);
});

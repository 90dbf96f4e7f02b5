import { expect, test } from 'vitest';
import { blocksOf, bold, box, heading, read, run } from './typesetting';

const notice = ['The choir sings again on Sunday after', 'a long rest, and needs more tenors.'];

test('wrapped lines make one paragraph', () => {
  expect(read(box(50, 100, notice))).toEqual([notice.join(' ')]);
});

test('a little space starts a new paragraph', () => {
  expect(read([...box(50, 100, notice), ...box(50, 129, notice)])).toHaveLength(2);
});

test('an indent starts a new paragraph', () => {
  const indented = [run('Come to the loft and ask for the', 70, 124), run('director.', 50, 136)];

  expect(read([...box(50, 100, notice), ...indented])).toHaveLength(2);
});

test('a justified line with wide gaps stays in its paragraph', () => {
  const spread = [
    run('extraordinary', 50, 112),
    run('ministers', 140, 112),
    run('after', 210, 112),
  ];
  const runs = [
    run('There is a short meeting today of the', 50, 100),
    ...spread,
    run('Mass.', 50, 124),
  ];

  expect(read(runs)).toEqual([
    'There is a short meeting today of the extraordinary ministers after Mass.',
  ]);
});

test('a paragraph goes on round a picture', () => {
  const lines = ['Our new statue', 'came from Italy', 'last week and stands beside the font.'];
  const statue = { part: 'statue', left: 135, top: 98, right: 235, bottom: 121 };

  expect(read(box(50, 100, lines), [statue])).toEqual(['[statue]', lines.join(' ')]);
});

test.each([
  ['an address', ['St. Anne Parish', '12 Harbor Road', 'Port Ellis, MI 49000', 'www.example.org']],
  [
    'verse',
    [
      'Come, O Lord, and stay with us,',
      'Light the lamp and break the bread,',
      'Keep us through the coming night,',
      'Raise us with the morning sun.',
    ],
  ],
  [
    'a staff directory',
    ['Pastor: Rev. Gregory Lindqvist', 'Deacon: Paul Novak-Ruiz', 'Secretary: Joan McAllister'],
  ],
  [
    'a numbered list',
    ['1. Take a card from the rack', '2. Fill it in at home', '3. Bring it to the office'],
  ],
])('%s keeps its lines', (_, lines) => {
  expect(read(box(50, 100, lines))).toEqual(lines);
});

test('a bulleted item keeps its second line', () => {
  const items = box(68, 100, ['Soup, rice and cereal for', 'Room 4', 'Diapers']);

  expect(read([run('▪', 50, 100), run('▪', 50, 124), ...items])).toEqual([
    '• Soup, rice and cereal for Room 4',
    '• Diapers',
  ]);
});

test('a heading of two lines is one heading', () => {
  const runs = [
    ...box(50, 100, ['Knights of Columbus', 'Pancake Breakfast'], heading),
    ...box(50, 142, notice),
  ];

  expect(blocksOf(runs)[0]).toMatchObject({
    type: 'heading',
    text: 'Knights of Columbus Pancake Breakfast',
  });
});

test('a notice in capitals is not a row of headings', () => {
  const runs = box(50, 100, ['FISH FRY', 'PARISH HALL', 'ADULTS $12', 'ALL WELCOME']);

  expect(blocksOf(runs).map(({ type }) => type)).toEqual(['paragraph']);
});

test('the bold names of a staff directory are not headings', () => {
  const runs = ['Ann Lee', 'Tom Ruiz', 'Joan Cole'].flatMap((name, index) => [
    run(name, 50, 100 + 24 * index, bold),
    run(`Extension 10${index}`, 50, 112 + 24 * index),
  ]);

  expect(blocksOf(runs).map(({ type }) => type)).toEqual(['paragraph']);
});

test('a large heading that is not bold keeps its last word', () => {
  const runs = box(50, 100, ['Bereavement', 'Group'], { size: 14 });

  expect(read([...runs, ...box(300, 300, notice)])).toContain('Bereavement Group');
});

test('an address after a colon at the end of a full line stays in its sentence', () => {
  const lines = [
    'Please send the names of those who',
    'are coming to the office by Friday:',
    'office@example.org',
  ];

  expect(read(box(50, 100, lines))).toEqual([lines.join(' ')]);
});

function centred(lines: [text: string, size: number][]) {
  return lines.map(([text, size], index) =>
    run(text, 200 - (text.length * size) / 4, 100 + 24 * index, { size }),
  );
}

function headingsOf(lines: [text: string, size: number][]) {
  const blocks = blocksOf([...centred(lines), ...box(50, 500, notice)]);

  return blocks.filter(({ type }) => type === 'heading').map(({ text }) => text);
}

test('a centred notice in large type has only its largest line for a heading', () => {
  const headings = headingsOf([
    ['Join Us', 14],
    ['Parish Picnic', 20],
    ['Miller Park', 16],
    ['Games for All Ages', 14],
  ]);

  expect(headings).toEqual(['Parish Picnic']);
});

test('a heading between a centred notice and its own text stays a heading', () => {
  const headings = headingsOf([
    ['Parish Picnic', 20],
    ['Miller Park', 16],
    ['Choir', 14],
    ['We need more tenors.', 10],
  ]);

  expect(headings).toEqual(['Parish Picnic', 'Choir']);
});

test('a quotation in large type is no heading', () => {
  expect(headingsOf([['“Come, follow me.”', 18]])).toEqual([]);
});

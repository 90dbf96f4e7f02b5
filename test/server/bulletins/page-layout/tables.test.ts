import { expect, test } from 'vitest';
import { blocksOf, bold, box, read, run } from './typesetting';

function row(top: number, cells: string[], style = {}) {
  return cells
    .map((text, index) => run(text, 50 + 100 * index, top, style))
    .filter(({ text }) => text !== '');
}

test('times that are lined up with tabs stay with their days', () => {
  const runs = [...row(100, ['Saturday', '5:00 PM']), ...row(112, ['Sunday', '9:00 AM'])];

  expect(read(runs)).toEqual(['Saturday = 5:00 PM', 'Sunday = 9:00 AM']);
});

test('dot leaders part a label from its value', () => {
  const runs = box(50, 100, ['Envelopes..........$8,634', 'Loose cash.........$1,124']);

  expect(read(runs)).toEqual(['Envelopes = $8,634', 'Loose cash = $1,124']);
});

test('a box of times beside a box of days is one schedule', () => {
  const runs = [...box(150, 100, ['5:00 PM', '9:00 AM']), ...box(50, 100, ['Saturday', 'Sunday'])];

  expect(read(runs)).toEqual(['Saturday = 5:00 PM', 'Sunday = 9:00 AM']);
});

test('two schedules side by side are not mixed', () => {
  const masses = ['Saturday 5:00 PM', 'Sunday 9:00 AM'];
  const confessions = ['Friday 6:00 PM', 'Saturday 3:00 PM'];

  expect(read([...box(50, 100, masses), ...box(200, 100, confessions)])).toEqual([
    ...masses,
    ...confessions,
  ]);
});

test('a cell of two lines stays in its row', () => {
  const runs = [
    run('Monday', 50, 106),
    ...box(150, 100, ['For the members of the', 'Tran family']),
    ...row(128, ['Tuesday', 'Ann Lee']),
  ];

  expect(read(runs)).toEqual(['Monday = For the members of the Tran family', 'Tuesday = Ann Lee']);
});

test('a blank cell does not move a name under another role', () => {
  const runs = [
    ...row(100, ['', 'Lector', 'Server'], bold),
    ...row(114, ['8:00 AM', 'Ann', 'Bob']),
    ...row(128, ['10:00 AM', '', 'Carl']),
  ];

  expect(read(runs)).toContain('10:00 AM = Server: Carl');
});

test('times and intentions go under the day above them', () => {
  const runs = [
    run('Monday, March 9', 50, 100, bold),
    ...row(112, ['8:00 AM', 'Ann Lee']),
    ...row(124, ['6:00 PM', 'Tom Ruiz']),
  ];

  expect(blocksOf(runs)[0]?.rows).toEqual([
    { label: 'Monday, March 9', value: '8:00 AM · Ann Lee\n6:00 PM · Tom Ruiz' },
  ]);
});

test('an indented line stays with the Mass above it', () => {
  const runs = [run('8:00 AM † Ann Lee', 50, 100), run('— The Ruiz family and friends', 90, 112)];

  expect(read(runs)).toEqual(['8:00 AM † Ann Lee — The Ruiz family and friends']);
});

test('a directory keeps each name on the line of its office', () => {
  const runs = [...row(100, ['Bookkeeper', 'Ann Lee']), ...row(112, ['Custodian', 'Tom Ruiz'])];

  expect(blocksOf(runs)[0]?.text).toBe('Bookkeeper · Ann Lee\nCustodian · Tom Ruiz');
});

const names = ['Rev. John Cole', 'Ann Lee', 'Tom Ruiz'];

test('a box of names beside a box of offices is one directory', () => {
  const runs = [
    ...box(50, 100, ['Pastor', 'Secretary', 'Music Director']),
    ...box(150, 100, names),
  ];

  expect(read(runs)).toEqual([
    'Pastor = Rev. John Cole',
    'Secretary = Ann Lee',
    'Music Director = Tom Ruiz',
  ]);
});

test('two columns of names are not paired', () => {
  const others = ['Joan Park', 'Luis Vega', 'Mary Tran'];

  expect(read([...box(50, 100, others), ...box(150, 100, names)])).toEqual([...others, ...names]);
});

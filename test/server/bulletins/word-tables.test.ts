import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blocksOf, rowsOf, textsOf } from '../../support/read-word';
import { bold, mergedWithAbove, paragraph, spanning, table } from '../../support/word-document';

const cells = (...texts) => texts.map(paragraph);
const grid = (...rows) => table(rows.map((row) => cells(...row.split('|'))));

const sentence =
  'All are welcome in the hall after the 10:30 Mass, where the Knights will serve coffee and pancakes until the last family has gone home.';

test("in a table of several churches, a time keeps its church's name", async () => {
  const [{ rows }] = await blocksOf([
    table([cells('', 'St. Anne', 'St. Paul'), cells('Monday', '', '8:00')]),
  ]);

  expect(rows).toContainEqual({ label: 'Monday', value: 'St. Paul: 8:00' });
});

test('in a table of intentions, each Mass is one line', async () => {
  const [{ rows }] = await blocksOf([
    table([['Day', 'Time', 'Intention'].map(bold), cells('Monday', '8:00', '† Ana Ruiz')]),
  ]);

  expect(rows).toContainEqual({ label: 'Monday', value: '8:00 · † Ana Ruiz' });
});

test('a table that lays out the page is read cell by cell', async () => {
  const left = bold('Masses') + table([cells('Sunday', '8:00')]);
  const right = bold('News') + paragraph(sentence);

  const blocks = await blocksOf([table([[left, right]])]);

  expect(blocks.map(({ type }) => type)).toEqual(['heading', 'schedule', 'heading', 'paragraph']);
});

test('with days across the top, each time is under its day', async () => {
  const rows = await rowsOf([grid('Saturday|Sunday|Holy Days', '4:00|9:00|7:00', '|11:00|')]);

  expect(rows).toEqual([
    ['Saturday', '4:00'],
    ['Sunday', '9:00\n11:00'],
    ['Holy Days', '7:00'],
  ]);
});

test('a week may run across the top in two halves', async () => {
  const rows = await rowsOf([
    grid('Lun 15|Mar 16', '8:00|No hay misa', 'Mié 17|Jue 18', '7:00|6:00'),
  ]);

  expect(rows).toEqual([
    ['Lun 15', '8:00'],
    ['Mar 16', 'No hay misa'],
    ['Mié 17', '7:00'],
    ['Jue 18', '6:00'],
  ]);
});

test('with days across and churches down, a time keeps both', async () => {
  const rows = await rowsOf([grid('|Saturday|Sunday', 'St. Anne|4:00|9:00', 'St. Paul||11:00')]);

  expect(rows).toEqual([
    ['Saturday', 'St. Anne: 4:00'],
    ['Sunday', 'St. Anne: 9:00\nSt. Paul: 11:00'],
  ]);
});

test('with days across and hours down, an event keeps both', async () => {
  const rows = await rowsOf([grid('Time|Monday|Tuesday', '8:00|Mass|', '6:00||Rosary')]);

  expect(rows).toEqual([
    ['Monday', '8:00 · Mass'],
    ['Tuesday', '6:00 · Rosary'],
  ]);
});

test.each([
  ['across the top', ['Mass|Lector|Usher', 'Sat 4:00|Ana|Ben', 'Sun 9:00||Cruz']],
  ['down the side', ['Ministry|Sat 4:00|Sun 9:00', 'Lector|Ana|', 'Usher|Ben|Cruz']],
])('with roles %s, an empty cell moves no name to another role', async (_where, lines) => {
  expect(await rowsOf([grid(...lines)])).toEqual([
    ['Sat 4:00', 'Lector: Ana\nUsher: Ben'],
    ['Sun 9:00', 'Usher: Cruz'],
  ]);
});

test('names listed beneath their roles stay with them', async () => {
  const rows = await rowsOf([grid('Lectores|Monaguillos', 'Ana|Ben', 'Cruz|')]);

  expect(rows).toEqual([
    ['Lectores', 'Ana\nCruz'],
    ['Monaguillos', 'Ben'],
  ]);
});

test('each member of staff is beside their role', async () => {
  const rows = await rowsOf([grid('Pastor|Fr. Li|ext. 1', 'Secretary|Ana Ruiz|ext. 2')]);

  expect(rows).toEqual([
    ['Pastor', 'Fr. Li · ext. 1'],
    ['Secretary', 'Ana Ruiz · ext. 2'],
  ]);
});

test('hours stay with the title above them', async () => {
  const rows = await rowsOf([grid('Rosary|Novena', 'Monday 7:00|Friday 6:00')]);

  expect(rows).toEqual([
    ['Rosary', 'Monday 7:00'],
    ['Novena', 'Friday 6:00'],
  ]);
});

test('a second row of titles heads the hours beneath it', async () => {
  const rows = await rowsOf([
    grid('Rosary|Novena', 'Mon 7:00|Fri 6:00', 'Choir|Office', 'Thu 7:30|Tue 9:00'),
  ]);

  expect(rows.map(([label]) => label)).toEqual(['Rosary', 'Novena', 'Choir', 'Office']);
});

test('a time that is merged across all the days is on each', async () => {
  const rows = await rowsOf([
    table([cells('Mon', 'Tue'), [spanning(2) + paragraph('8:00')], cells('', '6:00')]),
  ]);

  expect(rows).toEqual([
    ['Mon', '8:00'],
    ['Tue', '8:00\n6:00'],
  ]);
});

test('days that share the top with another column still name their times', async () => {
  const rows = await rowsOf([grid('Church|Sunday|Confession', 'St. Anne|9:00|Sat 3:00')]);

  expect(rows).toEqual([['St. Anne', 'Sunday: 9:00\nConfession: Sat 3:00']]);
});

test('a table of times belongs to the day on the line above it', async () => {
  const rows = await rowsOf([bold('Sunday'), grid('9:00|Vocations', '11:00|The parish')]);

  expect(rows).toEqual([['Sunday', '9:00 · Vocations\n11:00 · The parish']]);
});

test.each([
  ['tabs', ['Saturday\t\tSunday', '4:00\t9:00']],
  ['spaces', ['Saturday     Sunday', '4:00         9:00']],
  ['an indent', ['\tSaturday\tSunday', '\t4:00\t9:00']],
])('days that are typed across with %s head their times', async (_means, lines) => {
  expect(await rowsOf(cells(...lines))).toEqual([
    ['Saturday', '4:00'],
    ['Sunday', '9:00'],
  ]);
});

test('in a rota that is typed with tabs, a name keeps its role', async () => {
  const rows = await rowsOf(cells('Mass\tLector\tUsher', '9:00\t\tBen'));

  expect(rows).toEqual([['9:00', 'Usher: Ben']]);
});

test('a time on the line after a table is not put on its last day', async () => {
  const rows = await rowsOf([grid('Sunday|9:00'), paragraph('7:00 Holy Hour each Thursday')]);

  expect(rows).toEqual([['Sunday', '9:00']]);
});

test('a first day with two times is not taken for a header', async () => {
  const rows = await rowsOf([grid('Sunday|9:00|11:00', 'Holy Days|As announced|')]);

  expect(rows).toEqual([
    ['Sunday', '9:00 · 11:00'],
    ['Holy Days', 'As announced'],
  ]);
});

test('an article that is merged down beside the days is read once', async () => {
  const article = Array(3).fill(sentence).join(' ');

  const rows = await rowsOf([
    table([cells('Monday', '8:00', article), [...cells('Tuesday', '7:00'), mergedWithAbove]]),
  ]);

  expect(rows.at(-1)).toEqual(['Tuesday', '7:00']);
});

test('a first day without a Mass is not taken for a header', async () => {
  const rows = await rowsOf([grid('Monday|No Mass|Office closed', 'Tuesday|8:00|Vocations')]);

  expect(rows).toEqual([
    ['Monday', 'No Mass · Office closed'],
    ['Tuesday', '8:00 · Vocations'],
  ]);
});

test('two lists of days side by side are read one after the other', async () => {
  const rows = await rowsOf([grid('Mon|8:00|Wed|6:00', 'Tue|7:00|Thu|5:00')]);

  expect(rows).toEqual([
    ['Mon', '8:00'],
    ['Tue', '7:00'],
    ['Wed', '6:00'],
    ['Thu', '5:00'],
  ]);
});

test('a cell may hold a day with its times', async () => {
  const days = [cells('Saturday', '4:00').join(''), cells('Sunday', '9:00', '11:00').join('')];

  expect(await rowsOf([table([days])])).toEqual([
    ['Saturday', '4:00'],
    ['Sunday', '9:00\n11:00'],
  ]);
});

test('a day that is merged down its rows has all their times', async () => {
  const rows = await rowsOf([
    table([cells('Sunday', '9:00'), [mergedWithAbove, paragraph('11:00')]]),
  ]);

  expect(rows).toEqual([['Sunday', '9:00\n11:00']]);
});

test('a time that is merged down its rows is on each of their days', async () => {
  const rows = await rowsOf([
    table([cells('Monday', '8:00'), [paragraph('Tuesday'), mergedWithAbove]]),
  ]);

  expect(rows).toEqual([
    ['Monday', '8:00'],
    ['Tuesday', '8:00'],
  ]);
});

test('a day that is merged across its columns has all their times', async () => {
  const days = [spanning(2) + paragraph('Sunday'), paragraph('Monday')];

  const rows = await rowsOf([table([days, cells('9:00', '11:00', '8:00')])]);

  expect(rows).toEqual([
    ['Sunday', '9:00\n11:00'],
    ['Monday', '8:00'],
  ]);
});

test('a name that is merged across two roles has both', async () => {
  const names = [paragraph('9:00'), spanning(2) + paragraph('Ana'), paragraph('Ben')];

  const rows = await rowsOf([table([cells('Mass', 'Lector', 'Cantor', 'Usher'), names])]);

  expect(rows).toEqual([['9:00', 'Lector, Cantor: Ana\nUsher: Ben']]);
});

test('the roles still hold beneath a banner', async () => {
  const banner = [spanning(3) + bold('Sunday')];

  const rows = await rowsOf([
    table([cells('Mass', 'Lector', 'Usher'), banner, cells('9:00', '', 'Ben')]),
  ]);

  expect(rows).toEqual([['Sunday', '9:00 · Usher: Ben']]);
});

test('articles side by side each follow their heading', async () => {
  const texts = await textsOf([
    table([['Breakfast', 'Choir'].map(bold), cells(sentence, 'Join us.')]),
  ]);

  expect(texts).toEqual(['Breakfast', sentence, 'Choir', 'Join us.']);
});

test('a rota reads the same whichever way it is turned', async () => {
  const name = fc.constantFrom('', 'Ana', 'Ben Li', 'The Cruz family');
  const names = fc.tuple(name, name, name).filter((three) => three.some(Boolean));

  await fc.assert(
    fc.asyncProperty(names, names, async (vigil, morning) => {
      const down = [
        ['', 'Lector', 'Server', 'Usher'],
        ['Sat 4:00', ...vigil],
        ['Sun 9:00', ...morning],
      ];
      const across = down[0].map((_, column) => down.map((row) => row[column]));
      const read = (rows) => rowsOf([table(rows.map((row) => cells(...row)))]);

      expect(await read(across)).toEqual(await read(down));
    }),
    { seed: 1, numRuns: 30 },
  );
});

import { expect, test } from 'vitest';
import { readRowsAndColumns, readSpreadsheet } from './spreadsheet';

function read(text: string, encoding: BufferEncoding = 'utf8') {
  return readSpreadsheet(Buffer.from(text, encoding), ['name', 'city']);
}

test.each([
  ['commas', 'name,city\n"Peña, Ana",Reno\n'],
  ['semicolons', '"name";"city"\nPeña, Ana;Reno\n'],
  ['no-break spaces', 'name,city\n"Peña,\u00A0Ana",Reno\n'],
  ['text written as formulas', 'name,city\n="Peña, Ana",="Reno"\n'],
  ['such formulas in quotes', 'name,city\n"=""Peña, Ana""","=""Reno"""\n'],
  ['tabs', 'name\tcity\nPeña, Ana\tReno\n'],
  ['a byte-order mark and Windows line ends', '\uFEFFname,city\r\n"Peña, Ana",Reno\r\n'],
  ['headings in capitals and another order', 'CITY , Name\nReno ,"Peña, Ana"'],
])('a file with %s is read', async (_form, text) => {
  expect(await read(text)).toEqual([{ row: 2, cells: { name: 'Peña, Ana', city: 'Reno' } }]);
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const rows = await read('Our list\n\nname,city\n"Two\nlines",Reno\n,\nBo,Erie');

  expect(rows.map(({ row }) => row)).toEqual([4, 6]);
});

test('each heading is given with the column that it was read as, if any', async () => {
  const file = Buffer.from('Full Name,Fax,,Town\nAna,1,,Reno');

  const { columns } = await readRowsAndColumns(file, ['name'], {
    name: ['full name'],
    city: ['town'],
  });

  expect(columns).toEqual([
    { heading: 'Full Name', readAs: 'name' },
    { heading: 'Fax', readAs: null },
    { heading: 'Town', readAs: 'city' },
  ]);
});

test.each([
  ['name,town\nAna,Reno', 'The file has no column headed: city.'],
  ['name,city,Name\nAna,Reno,Bo', 'Row 1: two columns are headed "name".'],
  ['name,city\nPeña, Ana,Reno', 'Row 2: it has more cells than the header has.'],
  ['name,city\n\n"Ana,Reno\nBo,Erie', 'Row 3: a quotation mark is unclosed or out of place.'],
  ['name,city\nAna\0,Reno', 'Row 2: it has a character that is not text.'],
])('%j is refused: %s', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('a file in another encoding is told how to be saved', async () => {
  await expect(read('name,city\nPeña,Reno', 'latin1')).rejects.toThrow('Save it as "CSV UTF-8"');
});

test('a workbook with a password is told how to be saved', async () => {
  await expect(read('d0cf11e0a1b11ae1', 'hex')).rejects.toThrow('without a password');
});

test('a file over the limit is refused', async () => {
  await expect(read('x'.repeat(41 * 1024 * 1024))).rejects.toThrow(
    'The file is larger than 40 MB.',
  );
});

import { readRowsAndColumns } from '@parish/server/files/spreadsheet';
import { expect, test } from 'vitest';
import { hideFirstSheet, hideRow, xlsx } from '../../support/spreadsheets';

async function read(workbook: Blob) {
  return readRowsAndColumns(new Uint8Array(await workbook.arrayBuffer()), ['name']);
}

test('a hidden row is left out and counted', async () => {
  const workbook = await xlsx([['Name'], ['St. Ann'], ['St. Luke']]);

  expect(await read(await hideRow(workbook, 2))).toMatchObject({
    rows: [{ row: 3, cells: { name: 'St. Luke' } }],
    hidden: { rows: 1, sheets: 0 },
  });
});

test('a hidden sheet is left out and counted', async () => {
  const workbook = await xlsx([['Name'], ['St. Ann']], [['Name'], ['St. Luke']]);

  expect(await read(await hideFirstSheet(workbook))).toMatchObject({
    rows: [{ row: 2, cells: { name: 'St. Luke' } }],
    hidden: { rows: 0, sheets: 1 },
  });
});

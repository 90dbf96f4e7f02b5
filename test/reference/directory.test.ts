import { openAsBlob } from 'node:fs';
import { stringify } from 'csv-stringify/sync';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { referencePath, referenceTable } from './reference-table';

const path = 'samples/directory/churches.csv';
const churches = referenceTable(path).map((cells, index) => ({ ...cells, row: index + 2 }));
const file = await openAsBlob(referencePath(path));

const { context, given, stop } = await startTestServer();
const { api } = await given.publisher();
afterAll(stop);

const report = await api.importDirectory(file);
const named = await context.db
  .selectFrom('parishes')
  .innerJoin('directoryNames', 'parishId', 'id')
  .selectAll('parishes')
  .select('directoryNames.name as directoryId')
  .where('kind', '=', 'id')
  .execute();
const parishOf = new Map(named.map((parish) => [parish.directoryId, parish]));

const lostIn = ({ skipped }) => skipped.filter(({ reason }) => !/^The same parish/.test(reason));
const lettersOf = (text) => String(text ?? '').replace(/[^\p{Letter}\d]/gu, '');

test('under one church in a thousand is lost other than as a duplicate', () => {
  expect(lostIn(report).length).toBeLessThan(churches.length / 1000);
});

test("every church that is not lost is known by its ID, a duplicate's too", () => {
  const unknown = churches.filter(({ ID }) => !parishOf.has(ID));

  expect(unknown.map(({ row }) => row)).toEqual(lostIn(report).map(({ row }) => row));
});

test.each([
  ['Name', (cell, { name }) => lettersOf(cell) === lettersOf(name)],
  ['Phone', (cell, { phone }) => lettersOf(cell) === lettersOf(phone)],
  ['Website', (cell, { website }) => lettersOf(website).endsWith(lettersOf(cell))],
  ['ZIP', (cell, { postalCode }) => postalCode !== '' && cell.includes(postalCode)],
  ['Latitude', (cell, { lat }) => Number(cell) === lat],
])('each %s is stored whole or reported', (column, isWhole) => {
  const reported = [...report.skipped, ...report.leftOut.filter((cell) => cell.column === column)];
  const reportedRows = new Set(reported.map(({ row }) => row));

  const lostInSilence = churches
    .filter((church) => church[column].trim() !== '' && !reportedRows.has(church.row))
    .filter((church) => !isWhole(church[column], parishOf.get(church.ID)));

  expect(lostInSilence).toEqual([]);
});

test('the same churches in the opposite order change nothing', async () => {
  const reversed = new Blob([stringify(churches.toReversed(), { header: true })]);

  expect(await api.importDirectory(reversed, { dryRun: true })).toMatchObject({
    added: 0,
    updated: 0,
  });
});

// Without its position, a hamlet with a wrong ZIP cannot be placed.
test('with each address in one cell and no position, under two in a thousand are lost', async () => {
  const rows = churches.map(({ row, Street, City, State, ZIP }) => ({
    Name: `Church ${row}`,
    Address: `${Street}, ${City}, ${State} ${ZIP}`,
  }));

  const inOneCell = new Blob([stringify(rows, { header: true })]);
  const preview = await api.importDirectory(inOneCell, { dryRun: true });

  expect(lostIn(preview).length).toBeLessThan(churches.length / 500);
});

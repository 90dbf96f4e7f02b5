import { afterAll, beforeEach, expect, test } from 'vitest';
import { csv } from '../../support/spreadsheets';
import { startTestServer } from '../../support/test-server';
import { directoryOf, header } from './directory';

const { context, given, stop } = await startTestServer();
const { api } = await given.publisher();
const { send, allParishes } = directoryOf(api);
afterAll(stop);
beforeEach(given.noParishes);

const first = '7,St. Ann,1 Elm St,Waco,TX,76701,,';
const repeat = '8,SAINT ANN,1 Elm Street,Waco,TX,76701,,';

function storedIds() {
  return context.db
    .selectFrom('directoryNames')
    .select(['name', 'parishId'])
    .where('kind', '=', 'id')
    .orderBy('name')
    .execute();
}

async function mergeNames(gone, kept) {
  await context.db
    .updateTable('directoryNames')
    .set({ parishId: kept.id, standing: 'merged' })
    .where('parishId', '=', gone.id)
    .execute();
  await context.db.deleteFrom('parishes').where('id', '=', gone.id).execute();
}

test('a church that is listed under two IDs is known by both', async () => {
  await send(first, repeat);

  const [{ id }] = await allParishes();
  expect(await storedIds()).toEqual([
    { name: '7', parishId: id },
    { name: '8', parishId: id },
  ]);
});

test('a preview stores no ID', async () => {
  await send(first);

  await api.importDirectory(csv(header, first, repeat), { dryRun: true });

  expect(await storedIds()).toHaveLength(1);
});

test("a church's second listing does not take it over by coming first", async () => {
  await send(first, repeat);

  const report = await send(repeat, first);

  expect(report).toMatchObject({
    unchanged: 1,
    skipped: [{ row: 2, reason: 'The same parish as row 3' }],
  });
});

test('two listings that are renamed alike stay one parish', async () => {
  await send(first, repeat);

  await send('8,Holy Family,1 Elm St,Waco,TX,76701,,', '7,Holy Family,1 Elm St,Waco,TX,76701,,');

  expect(await allParishes()).toMatchObject([{ name: 'Holy Family' }]);
});

test('a second listing whose address is corrected becomes a parish', async () => {
  await send(first, repeat);

  const report = await send(first, '8,St. Ann,9 Oak St,West,TX,76691,,');

  expect(report).toMatchObject({ added: 1, unchanged: 1, leftOut: [] });
});

test('a second listing takes the place of a first that has left the directory', async () => {
  await send(first, repeat);
  await send(repeat);

  await send('8,Holy Family,1 Elm St,Waco,TX,76701,,');

  expect(await allParishes()).toMatchObject([{ name: 'Holy Family' }]);
});

test.each([
  ['after', [first, '8,Santa Ana,3 Elm St,Waco,TX,76701,,']],
  ['before', ['8,Santa Ana,3 Elm St,Waco,TX,76701,,', first]],
  ['respelled before', ['8,Sta. Ana,3 Elm,Waco,TX,76701,,', first]],
  ['with no ID before', [',Santa Ana,3 Elm St,Waco,TX,76701,,', first]],
])('a merged listing that comes %s the kept one changes nothing', async (_order, rows) => {
  await send(first, '8,Santa Ana,3 Elm St,Waco,TX,76701,,');
  const parishes = await allParishes();
  const [kept, gone] = parishes.toSorted((a, b) => a.street.localeCompare(b.street));
  await mergeNames(gone, kept);

  await send(...rows);

  expect(await allParishes()).toMatchObject([{ name: 'St. Ann', street: '1 Elm St' }]);
});

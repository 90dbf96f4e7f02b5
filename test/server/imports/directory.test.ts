import { ParishEdit } from '@parish/contract/office';
import { changeParish } from '@parish/server/features/parishes/details/change-parish';
import { editParish } from '@parish/server/features/parishes/details/edit-parish';
import { findParishIdByShortName } from '@parish/server/features/parishes/details/short-names';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { isWaitingForLock } from '../../support/locks';
import { csv, xlsx } from '../../support/spreadsheets';
import { startTestServer } from '../../support/test-server';
import { directoryOf, header } from './directory';

const { context, given, guest, stop } = await startTestServer();
const { api } = await given.publisher();
afterAll(stop);
beforeEach(given.noParishes);

const { send, allParishes } = directoryOf(api);

test('a row gets its state code, lost zero, position, time zone and calendar region', async () => {
  await send(',St. Michael,254 State St,Springfield,Massachusetts,1103,,');

  expect(await allParishes()).toMatchObject([
    {
      region: 'MA',
      postalCode: '01103',
      lat: expect.closeTo(42.1, 1),
      timezone: 'America/New_York',
      calendarRegion: 'us-ascension-thursday',
    },
  ]);
});

test("a workbook's numbers are read as ZIP and position", async () => {
  await api.importDirectory(
    await xlsx([
      ['name', 'region', 'postalCode', 'lat', 'lng'],
      ['St. Ann', 'MA', 1103, 42.11, -72.58],
    ]),
  );

  expect(await allParishes()).toMatchObject([{ postalCode: '01103', lat: 42.11, lng: -72.58 }]);
});

test('a row with a position needs no city or ZIP', async () => {
  await send(',St. Ann,,,AZ,,33.45,-112.07');

  expect(await allParishes()).toMatchObject([{ city: '', timezone: 'America/Phoenix' }]);
});

test.each([
  ['Calais,ME,04619', 'America/New_York'],
  ['Plentywood,MT,59254', 'America/Denver'],
  ['Pago Pago,AS,96799', 'Pacific/Pago_Pago'],
])('%s does not take the time of the country beside it', async (place, timezone) => {
  await send(`,St. Ann,1 Elm St,${place},,`);

  expect(await allParishes()).toMatchObject([{ timezone }]);
});

test.each([
  ['Blakely,GA,,31.384,-84.933', 'America/New_York'],
  ['Texico,NM,,34.391,-103.048', 'America/Denver'],
])('%s is on its own side of the time-zone border', async (place, timezone) => {
  await send(`,St. Ann,1 Elm St,${place}`);

  expect(await allParishes()).toMatchObject([{ timezone }]);
});

test.each([
  [',,1 Elm St,Waco,TX,76701,,', 'No name'],
  [',St. Ann,1 Elm St,Waco,Texs,,,', 'No state. "Texs" is not a state'],
  [',St. Ann,1 Elm St,Wako,TX,,0,0', 'No position, and no known ZIP code or town'],
])('%s is skipped: %s', async (row, reason) => {
  expect(await send(row)).toMatchObject({ added: 0, skipped: [{ row: 2, reason }] });
});

test('a preview stores nothing', async () => {
  const file = csv(header, ',St. Ann,1 Elm St,Waco,TX,76701,,');

  const report = await api.importDirectory(file, { dryRun: true });

  expect(report.added).toBe(1);
  expect(await allParishes()).toEqual([]);
});

test('parishes that share a name and a position stay apart', async () => {
  const report = await send(
    ',St. Joseph,1 Elm St,Waco,TX,,31.5,-97.1',
    ',St. Joseph,9 Oak St,Waco,TX,,31.5,-97.1',
    ',St. Joseph,,Elk,TX,,31.5,-97.1',
    ',St. Joseph,,West,TX,,31.5,-97.1',
  );

  expect(report.added).toBe(4);
});

test('a parish that is in the file twice is added once', async () => {
  const report = await send(
    ',St. Ann,1 Elm St,Waco,TX,76701,,',
    ',SAINT ANN,1 Elm Street,Waco,Texas,76701-1234,,',
  );

  expect(report).toMatchObject({
    added: 1,
    skipped: [{ row: 3, reason: 'The same parish as row 2' }],
  });
});

test("a repeat is matched by the file's id, though its name and street changed", async () => {
  await send('7,St. Ann,1 Elm St,Waco,TX,76701,,');

  await send('7,Holy Family,9 Oak St,Waco,TX,76701,,');

  expect(await allParishes()).toMatchObject([{ name: 'Holy Family', street: '9 Oak St' }]);
});

test("another list's use of the same id costs the id, and overwrites no parish", async () => {
  await send('7,St. Ann,1 Elm St,Waco,TX,76701,,');

  const report = await send('7,St. Paul,9 Oak St,Reno,NV,89501,,');

  expect(report).toMatchObject({
    added: 1,
    leftOut: [{ row: 2, column: 'ID', reason: 'This ID belongs to St. Ann in Waco' }],
  });
});

test('blank cells in a repeat blank nothing', async () => {
  await send('7,St. Ann,1 Elm St,Waco,TX,76701,31.5,-97.1');
  const before = await allParishes();

  await send('7,St. Ann,,,,76701,,');

  expect(await allParishes()).toEqual(before);
});

test('two imports at once add a parish once', async () => {
  const row = ',St. Ann,1 Elm St,Waco,TX,76701,,';

  await Promise.all([send(row), send(row)]);

  expect(await allParishes()).toHaveLength(1);
});

test('an imported parish is found by search', async () => {
  await send(',Nuestra Señora,1 Elm St,Waco,TX,76701,,');

  expect((await guest.searchParishes({ q: 'senora waco' })).parishes).toHaveLength(1);
});

test('a repeat updates a parish but keeps the name that its staff gave it', async () => {
  await send(',St. Ann,1 Elm St,Wako,TX,76701,,');
  const [parish] = await allParishes();
  const admin = await given.staff(parish);
  await admin.api.editParish(parish.id, { ...parish, name: 'Santa Ana', version: 1 });

  await send(',St. Ann,1 Elm St,Waco,TX,76701,,');

  expect(await allParishes()).toMatchObject([{ name: 'Santa Ana', city: 'Waco' }]);
});

test("a repeat keeps the publisher's correction", async () => {
  await send(',St. Ann,1 Elm St,Wako,TX,76701,,');
  const [parish] = await allParishes();
  await api.editParish(parish.id, { ...parish, city: 'Waco', version: 1 });

  await send(',St. Ann,1 Elm St,Wako,TX,76701,,');

  expect(await allParishes()).toMatchObject([{ city: 'Waco' }]);
});

test('a parish that was added by hand and renamed is known by its first name', async () => {
  const parish = await given.parish({ name: 'St. Ann', street: '1 Elm St' });
  await api.editParish(parish.id, { ...parish, name: 'Holy Family' });

  await send(',St. Ann,1 Elm St,Springfield,IL,62704,,');

  expect(await allParishes()).toMatchObject([{ name: 'Holy Family' }]);
});

test('an admin whose form was open during an import is told of the change', async () => {
  await send(',St. Ann,1 Elm St,Wako,TX,76701,,');
  const [parish] = await allParishes();
  const admin = await given.staff(parish);
  await send(',St. Ann,1 Elm St,Waco,TX,76701,,');

  const saving = admin.api.editParish(parish.id, { ...parish, name: 'Santa Ana', version: 1 });

  await expect(saving).rejects.toMatchObject({ code: 'edited_meanwhile' });
});

test('only a parish that the file changes counts as updated', async () => {
  await send('7,St. Ann,1 Elm St,Waco,TX,76701,,', '8,St. Paul,9 Oak St,Wako,TX,76701,,');

  const report = await send(
    '7,St. Ann,1 Elm St,Waco,TX,76701,,',
    '8,St. Paul,9 Oak St,Waco,TX,76701,,',
  );

  expect(report).toMatchObject({ added: 0, updated: 1, unchanged: 1, skipped: [] });
});

test('every batch of a long file is stored', async () => {
  const rows = Array.from({ length: 2_001 }, (_, id) => `,St. Ann,${id} Elm St,Waco,TX,76701,,`);

  await send(...rows);

  expect((await api.listDirectory()).total).toBe(2_001);
});

test('an import needs no lock on a parish that it leaves alone', async () => {
  const row = ',St. Ann,1 Elm St,Waco,TX,76701,,';
  await send(row);
  const [parish] = await allParishes();

  const report = await changeParish(context, parish.id, () => send(row));

  expect(report.unchanged).toBe(1);
});

test('an import does not write over an edit that is saved while it runs', async () => {
  await send(',St. Ann,1 Elm St,Wako,TX,76701,,');
  const [parish] = await allParishes();
  const db = await context.db.startTransaction().execute();
  const edit = { ...parish, name: 'Santa Ana', version: 1 };
  await editParish({ ...context, db }, noAuthor, parish.id, ParishEdit.parse(edit));

  const importing = send(',St. Ann,1 Elm St,Waco,TX,76701,,').catch((error) => error);
  await expect.poll(() => isWaitingForLock(context.db), { timeout: 10_000 }).toBe(true);
  await db.commit().execute();

  expect(await importing).toMatchObject({ code: 'edited_meanwhile' });
});

test('an import ends though more saves wait for it than there are connections', async () => {
  await send(',St. Ann,0 Elm St,Wako,TX,76701,,');
  const [parish] = await allParishes();
  const rows = Array.from({ length: 2_001 }, (_, id) => `,St. Ann,${id} Elm St,Waco,TX,76701,,`);
  const save = (db) => changeParish({ ...context, db }, parish.id, async () => undefined);

  // An unfinished save holds the import at its first row while the others line up behind it.
  const unfinished = await context.db.startTransaction().execute();
  await save(unfinished);
  const importing = send(...rows);
  await expect.poll(() => isWaitingForLock(context.db), { timeout: 10_000 }).toBe(true);
  const saves = Array.from({ length: 30 }, () => save(context.db));
  await unfinished.commit().execute();

  const [report] = await Promise.all([importing, ...saves]);

  expect(report).toMatchObject({ added: 2_000, updated: 1 });
});

test('an imported parish has a short address', async () => {
  await send(',St. Ann,1 Elm Street,Springfield,IL,62704,,');

  expect(await findParishIdByShortName(context.db, 'stannspringfield')).toBeDefined();
});

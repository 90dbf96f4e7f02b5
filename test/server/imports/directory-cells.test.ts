import { afterAll, beforeEach, expect, test } from 'vitest';
import { csv } from '../../support/spreadsheets';
import { startTestServer } from '../../support/test-server';
import { directoryOf } from './directory';

const { given, stop } = await startTestServer();
const { api } = await given.publisher();
const { send, allParishes } = directoryOf(api);
afterAll(stop);
beforeEach(given.noParishes);

const inWaco = { lat: expect.closeTo(31.55, 1), lng: expect.closeTo(-97.15, 1) };

const faults = [
  ['Waco,Texs,76701,,', { region: 'TX' }, 'State', '"Texs" is not a state'],
  ['Waco,TX,McLennan,,', { postalCode: '', ...inWaco }, 'ZIP', '"McLennan" is not a ZIP code'],
  ['Waco,TX,00000,,', { postalCode: '' }, 'ZIP', '00000 is not a known ZIP code'],
  ['Waco,TX,76701,north,-97', inWaco, 'Latitude', '"north" is not a number of degrees'],
  ['Waco,TX,76701,,-97', inWaco, 'Longitude', 'needs a latitude and a longitude'],
  ['Waco,TX,76701,31.5,97.1', { lng: -97.1 }, 'Latitude', 'is read as 31.5, -97.1'],
  ['Waco,TX,76701,-97.1,31.5', { lat: 31.5 }, 'Latitude', 'is read as 31.5, -97.1'],
  ['Waco,TX,76701,97.1,31.5', { lat: 31.5 }, 'Latitude', 'is read as 31.5, -97.1'],
  ['Waco,TX,76701,48.85,2.35', inWaco, 'Latitude', 'is outside the United States'],
  ['Waco,TN,76701,31.5,-97.1', { region: 'TX' }, 'State', 'The state is left out'],
  ['Waco,TN,76701,,', { region: 'TX' }, 'State', 'ZIP 76701 is in Texas, not Tennessee'],
  ['Waco,TX,89501,31.5,-97.1', { postalCode: '' }, 'ZIP', 'The ZIP is left out'],
  ['Waco,TX,89501,,', inWaco, 'ZIP', 'ZIP 89501 is in Nevada, not Texas'],
  ['Waco,TX,76701,39.5,-119.8', inWaco, 'Latitude', 'The position is left out'],
  ['Waco,TX,76701,31.8,-106.4', inWaco, 'Latitude', 'miles from ZIP 76701'],
  ['Waco,TX,,39.5,-119.8', inWaco, 'Latitude', 'is not in Texas'],
  ['El Paso,TX,75901,,', { postalCode: '75901' }, 'ZIP', 'miles from El Paso. Check which'],
  ['El Paso,,75901,,', { region: 'TX' }, 'ZIP', 'miles from El Paso. Check which'],
  ['Wako,TX,76701,31.8,-106.4', { lng: -106.4 }, 'Latitude', 'Check which is right'],
  ['Wako,TX,10001,39.5,-119.8', { postalCode: '10001' }, 'ZIP', 'Check which is right'],
];

test.each(faults)('a church at %s is kept, with %j', async (place, stored) => {
  await send(`,St. Ann,1 Elm St,${place}`);

  expect(await allParishes()).toMatchObject([stored]);
});

test.each(faults)('the fault in %s is reported', async (place, _stored, column, words) => {
  const { leftOut } = await send(`,St. Ann,1 Elm St,${place}`);

  expect(leftOut).toEqual([{ row: 2, column, reason: expect.stringContaining(words) }]);
});

test.each([
  ['its ZIP', 'Waco,,76701,,', 'TX'],
  ['its position', 'Waco,,,31.5,-97.1', 'TX'],
  ['its town, near a state line', 'Hoboken,,,40.74,-74.03', 'NJ'],
])('a row with no state takes it from %s', async (_source, place, region) => {
  await send(`,St. Ann,1 Elm St,${place}`);

  expect(await allParishes()).toMatchObject([{ region }]);
});

test("a house number in the ZIP's cell does not decide the state", async () => {
  await send(',St. Ann,10001 Elm St,Wako,,10001,31.5,-97.1');

  expect(await allParishes()).toMatchObject([{ region: 'TX', postalCode: '' }]);
});

test('a row with no city takes the town of its ZIP', async () => {
  await send(',St. Ann,1 Elm St,,TX,76701,,');

  expect(await allParishes()).toMatchObject([{ city: 'Waco' }]);
});

test('a file may have each whole address in one cell', async () => {
  await api.importDirectory(csv('Church,Address', 'St. Ann,"1 Elm St\nWaco, TX 76701"'));

  expect(await allParishes()).toMatchObject([
    { street: '1 Elm St', city: 'Waco', region: 'TX', postalCode: '76701', ...inWaco },
  ]);
});

test('a file with no column that says where is refused', async () => {
  const importing = api.importDirectory(csv('Name,Email', 'Ana,ana@example.org'));

  await expect(importing).rejects.toThrow('no column headed: state or zip');
});

test("a cell is reported under the file's own heading", async () => {
  const file = csv('Name,ZIP,Telephone,URL', 'St. Ann,76701,ask at the door,ann@example.org');

  expect(await api.importDirectory(file)).toMatchObject({
    added: 1,
    leftOut: [
      { row: 2, column: 'Telephone', reason: '"ask at the door" is not a phone number' },
      { row: 2, column: 'URL', reason: '"ann@example.org" is not a web address' },
    ],
  });
});

test('invisible marks are dropped from a cell', async () => {
  await api.importDirectory(csv('Name,ZIP,Website', 'St. Ann,\u200B76701,example.org\u200E'));

  expect(await allParishes()).toMatchObject([{ website: 'https://example.org' }]);
});

test('a cell that is left out of a repeat blanks nothing', async () => {
  await send('7,St. Ann,1 Elm St,Waco,TX,76701,31.5,-97.1');

  await send('7,St. Ann,1 Elm St,Waco,TX,89501,north,');

  expect(await allParishes()).toMatchObject([{ postalCode: '76701', lat: 31.5 }]);
});

test('a wrong position that is already stored is put right', async () => {
  await given.parish({ name: 'St. Ann', street: '1 Elm St', lat: 39.5, lng: -119.8 });

  await send(',St. Ann,1 Elm St,Springfield,IL,62704,39.5,-119.8');

  expect(await allParishes()).toMatchObject([{ lng: expect.closeTo(-89.68, 1) }]);
});

test("a parish abroad is not held to the United States' states and ZIPs", async () => {
  const file = csv(
    'Name,State,ZIP,Lat,Lng,Calendar region',
    'Santa Ana,Jalisco,44101,20.68,-103.35,general',
  );

  await api.importDirectory(file);

  expect(await allParishes()).toMatchObject([
    { region: 'Jalisco', timezone: 'America/Mexico_City' },
  ]);
});

test.each([
  ['Office@Example.org', 'office@example.org'],
  ['mailto:office@example.org; pastor@example.org', 'office@example.org'],
  ['see website', null],
])('the email %s is kept as %s', async (cell, email) => {
  await api.importDirectory(csv('Name,ZIP,E-mail', `St. Ann,76701,${cell}`));

  expect(await allParishes()).toMatchObject([{ email }]);
});

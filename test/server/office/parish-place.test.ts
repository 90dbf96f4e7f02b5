import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { directoryOf } from '../imports/directory';

const { given, stop } = await startTestServer();
const { api } = await given.publisher();
const { send, allParishes } = directoryOf(api);
afterAll(stop);
beforeEach(given.noParishes);

const inElPaso = { lng: expect.closeTo(-106.48, 1), timezone: 'America/Denver' };

async function addAtZip(postalCode) {
  const address = { name: 'St. Ann', street: '1 Elm St', city: 'Ysleta', region: 'TX', postalCode };
  const { id } = await api.createParish({ ...address, ...(await api.getPlace(postalCode)) });

  return api.getParishDetails(id);
}

const edit = (parish, changes) => api.editParish(parish.id, { ...parish, ...changes });

test('a corrected ZIP moves the position and zone that came from it', async () => {
  const parish = await addAtZip('76701');

  expect(await edit(parish, { postalCode: '79901' })).toMatchObject(inElPaso);
});

test('a ZIP that is corrected twice moves them twice', async () => {
  const parish = await edit(await addAtZip('76701'), { postalCode: '89501' });

  expect(await edit(parish, { postalCode: '79901-1234' })).toMatchObject(inElPaso);
});

test('a correction that is sent again after a lost reply is no clash', async () => {
  const parish = await addAtZip('76701');
  const saved = await edit(parish, { postalCode: '79901' });

  expect(await edit(parish, { postalCode: '79901' })).toEqual(saved);
});

test('a position that was typed stays when the ZIP changes', async () => {
  const parish = await edit(await addAtZip('76701'), { lat: 31.5, lng: -97.1 });

  expect(await edit(parish, { postalCode: '76706' })).toMatchObject({ lat: 31.5, lng: -97.1 });
});

test('a zone that was chosen stays when the ZIP changes', async () => {
  const parish = await edit(await addAtZip('76701'), { timezone: 'America/Phoenix' });

  const { timezone } = await edit(parish, { postalCode: '79901' });

  expect(timezone).toBe('America/Phoenix');
});

test('a zone follows a position that is typed', async () => {
  const parish = await addAtZip('76701');

  expect(await edit(parish, { lat: 31.77, lng: -106.48 })).toMatchObject(inElPaso);
});

test('a longitude typed without its sign leaves the zone alone', async () => {
  const parish = await addAtZip('76701');

  expect(await edit(parish, { lng: 97.1 })).toMatchObject({ timezone: 'America/Chicago' });
});

test('a ZIP that a directory corrects moves the position and zone', async () => {
  await send('7,St. Ann,1 Elm St,Ysleta,TX,76701,,');

  await send('7,St. Ann,1 Elm St,Ysleta,TX,79901,,');

  expect(await allParishes()).toMatchObject([inElPaso]);
});

test("a directory's new ZIP does not move a church's own position nearby", async () => {
  await send('7,St. Ann,1 Elm St,Waco,TX,76701,31.5,-97.1');

  await send('7,St. Ann,1 Elm St,Waco,TX,76706,,');

  expect(await allParishes()).toMatchObject([{ postalCode: '76706', lat: 31.5, lng: -97.1 }]);
});

test('a repeat import does not move a parish back to the ZIP that was corrected', async () => {
  await edit(await addAtZip('76701'), { postalCode: '79901' });

  await send(',St. Ann,1 Elm St,Ysleta,TX,76701,31.5,-97.1');

  expect(await allParishes()).toMatchObject([inElPaso]);
});

test.each([
  [{}, null],
  [{ region: 'Texas', lat: 31.5, lng: -97.1 }, null],
  [{ region: 'TN' }, 'ZIP 76701 is in Texas, not Tennessee'],
  [{ postalCode: '7670' }, '7670 is not a known ZIP code'],
  [{ postalCode: '79901' }, expect.stringMatching(/^ZIP 79901 is about 5\d\d miles from Waco$/)],
  [{ lat: 33, lng: -97.1 }, 'The position 33, -97.1 is about 100 miles from ZIP 76701'],
])('an address in Waco with %j raises the doubt: %s', async (changes, doubt) => {
  const place = { city: 'Waco', region: 'TX', postalCode: '76701', ...changes };

  expect(await api.checkPlace(place)).toEqual({ doubt });
});

test.each([
  ['a town near its ZIP', { city: 'Hewitt' }],
  ['a neighbourhood with no post office', { city: 'Sanger Heights' }],
  ["a far town's namesake with a position in its ZIP", { city: 'El Paso', lat: 31.5, lng: -97.1 }],
])('%s raises no doubt', async (_kind, place) => {
  const { doubt } = await api.checkPlace({ ...place, region: 'TX', postalCode: '76701' });

  expect(doubt).toBeNull();
});

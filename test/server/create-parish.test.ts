import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { given, guest, stop } = await startTestServer();
afterAll(stop);

async function create(fields) {
  const { api } = await given.publisher();

  return api.createParish({
    name: 'St. Isidore',
    street: '8 Windmill Road',
    city: 'Amarillo',
    region: 'TX',
    postalCode: '79101',
    lat: 35.2,
    lng: -101.83,
    timezone: 'America/Chicago',
    ...fields,
  });
}

test('a parish that the publisher creates can be found at once', async () => {
  const { id } = await create({ name: 'St. Kateri' });

  expect((await guest.searchParishes({ q: 'kateri' })).parishes).toMatchObject([{ id }]);
});

test.each([
  [{ region: 'Texas' }, { region: 'TX', calendarRegion: 'us' }],
  [{ region: ' tx ' }, { region: 'TX' }],
  [{ region: 'new york' }, { region: 'NY', calendarRegion: 'us-ascension-thursday' }],
  [{ region: 'Lazio', calendarRegion: 'general' }, { region: 'Lazio' }],
  [{ timezone: 'america/indiana/indianapolis' }, { timezone: 'America/Indiana/Indianapolis' }],
  [{ website: ' stisidore.example.org ' }, { website: 'https://stisidore.example.org' }],
  [{ givingUrl: 'http://example.org/give?a=1' }, { givingUrl: 'http://example.org/give?a=1' }],
  [
    { website: '', phone: ' ' },
    { website: null, phone: null, givingUrl: null },
  ],
])('%o is kept as %o', async (typed, kept) => {
  expect(await create(typed)).toMatchObject(kept);
});

test.each([
  ['name', ' '],
  ['region', 'Texsa'],
  ['lat', 91],
  ['timezone', 'America/Amarillo'],
  ['timezone', 'EST'],
  ['timezone', '-06:00'],
  ['website', 'javascript:alert(1)'],
  ['website', 'ask the office'],
  ['website', 'office@example.org'],
  ['givingUrl', 'ftp://example.org'],
])('the %s "%s" is refused by name', async (field, value) => {
  const refusal = { status: 400, message: expect.stringContaining(`${field} must`) };

  await expect(create({ [field]: value })).rejects.toMatchObject(refusal);
});

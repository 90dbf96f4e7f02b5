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
  ['name', { name: ' ' }],
  ['state', { region: 'Texsa' }],
  ['latitude', { lat: 91 }],
  ['time zone', { timezone: 'America/Amarillo' }],
  ['time zone', { timezone: 'EST' }],
  ['time zone', { timezone: '-06:00' }],
  ['website', { website: 'javascript:alert(1)' }],
  ['website', { website: 'ask the office' }],
  ['website', { website: 'office@example.org' }],
  ['giving page', { givingUrl: 'ftp://example.org' }],
])('the %s in %j is refused by name', async (name, fields) => {
  const refusal = { status: 400, message: expect.stringContaining(`The ${name} must`) };

  await expect(create(fields)).rejects.toMatchObject(refusal);
});

import { openAsBlob } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { referencePath } from './reference-table';

const { context, given, guest, stop } = await startTestServer();
afterAll(stop);

const { api } = await given.publisher();
await api.importDirectory(await openAsBlob(referencePath('samples/directory/churches.csv')));

const chicago = { lat: 41.88, lng: -87.63 };

const labelOf = ({ name, city, region }) => `${name}, ${city}, ${region}`;

async function firstPage(query) {
  return (await guest.searchParishes(query)).parishes.map(labelOf);
}

async function everyPage(query, cursor?: string) {
  const { parishes, nextCursor } = await guest.searchParishes({ ...query, cursor });

  return [...parishes, ...(nextCursor ? await everyPage(query, nextCursor) : [])];
}

test.each([
  ['olph brooklyn', /Perpetual Help, Brooklyn, NY/],
  ['IHM', /^Immaculate Heart of Mary/],
  ['OLMC bronx', /Mount Carmel, Bronx/],
  ['OLG houston', /^Our Lady of G\w+, Houston/],
  ['nativity bvm chicago', /^Nativity of the Blessed Virgin Mary, Chicago/],
  ['SEAS', /Elizabeth (Ann )?Seton/],
  ['st patrick nyc', /^St. Patrick’s Cathedral, New York/],
  ['St Patrick NY city Cathedral', /^St. Patrick’s Cathedral, New York/],
  ['nuestra señora de guadalupe houston', /^Our Lady of Guadalupe, Houston/],
  ['christ the king austin', /^Cristo Rey, Austin/],
  ['Santa Ana boston', /^St. Anne, Boston/],
  ['old st pats chicago', /^Old Church of St. Patrick, Chicago/],
  ['st jospeh huston', /^St. Joseph, Houston/],
  ['golf il', /Glenview, IL/],
])('"%s" finds %s first', async (q, meant) => {
  expect((await firstPage({ q }))[0]).toMatch(meant);
});

test.each([
  ['catholic mass near portland oregon', /Portland, OR$/],
  ['st louis', /, (St\.?|Saint) Louis, MO$/],
  ['saint paul mn', /, (St\.?|Saint) Paul, MN$/],
  ['san antonio', /San Antonio, TX$/],
  ['mass times chicago', /Chicago, IL$/],
  ['st mary', /(St\.?|Saint) Mary.*,.*,/],
  ['st joseph', /(St\.?|Saint) Joseph.*,.*,/],
  ['Santa Ana', /(Santa Ana|(St\.?|Saint) Ann).*,.*,/],
])('"%s" fills its first page with %s', async (q, meant) => {
  expect(await firstPage({ q })).toEqual(Array(25).fill(expect.stringMatching(meant)));
});

test('"st patrick nyc" covers the boroughs', async () => {
  const cities = (await everyPage({ q: 'st patrick nyc' })).map(({ city }) => city);

  expect(new Set(cities)).toEqual(
    new Set(['New York', 'Brooklyn', 'Long Island City', 'Staten Island']),
  );
});

test('the pages of "Springfield" hold every Springfield', async () => {
  const listed = await context.db
    .selectFrom('parishes')
    .select('id')
    .where('city', '=', 'Springfield')
    .execute();

  const found = (await everyPage({ q: 'Springfield' })).map(({ id }) => ({ id }));

  expect(listed.length).toBeGreaterThan(25);
  expect(found).toEqual(expect.arrayContaining(listed));
});

test.each([
  ['IHM', /Immaculate Heart of Mary, Chicago/],
  ['olph brooklyn', /Brooklyn, NY/],
  ['saint paul mn', /Paul, MN$/],
])('from Chicago, "%s" finds %s first', async (q, meant) => {
  expect((await firstPage({ q, ...chicago }))[0]).toMatch(meant);
});

test('one church in ten, searched by its name and town, is on the first page', async () => {
  const churches = await context.db
    .selectFrom('parishes')
    .select(['name', 'city', 'region'])
    .orderBy('lat')
    .orderBy('name')
    .execute();
  const labels = churches
    .map(labelOf)
    .filter((label, index) => index % 10 === 0 && label.length <= 100);

  for (const label of labels) expect.soft(await firstPage({ q: label })).toContain(label);
});

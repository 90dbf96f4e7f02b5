import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { given, guest, stop } = await startTestServer();
beforeEach(given.noParishes);
afterAll(stop);

const springfield = { city: 'Springfield', postalCode: '62704', lat: 39.77, lng: -89.68 };
const peoria = { city: 'Peoria', postalCode: '61602', lat: 40.69, lng: -89.59 };
const chicago = { city: 'Chicago', postalCode: '60601', lat: 41.88, lng: -87.62 };

async function search(query) {
  return (await guest.searchParishes(query)).parishes;
}

async function citiesFound(query) {
  return (await search(query)).map(({ city }) => city);
}

test('near me lists the nearest first', async () => {
  await Promise.all([chicago, springfield, peoria].map(given.parish));

  expect(await citiesFound({ lat: 39.8, lng: -89.65 })).toEqual([
    'Springfield',
    'Peoria',
    'Chicago',
  ]);
});

test('distance is measured over the surface of the Earth', async () => {
  await given.parish({ lat: 40.6413, lng: -73.7781 });

  const [atKennedyAirport] = await search({ lat: 33.9416, lng: -118.4085 });

  expect(atKennedyAirport.distanceKm).toBeCloseTo(3974, 0);
});

test('the nearest parish may lie across the date line', async () => {
  await given.parish({ city: 'Adak', lat: 51.88, lng: -176.65 });
  await given.parish({ city: 'Hagåtña', lat: 13.47, lng: 144.75 });

  expect(await citiesFound({ lat: 52.7, lng: 174.1 })).toEqual(['Adak', 'Hagåtña']);
});

test('zero is a position like any other', async () => {
  await given.parish({ lat: 0, lng: 0 });

  expect(await search({ lat: 0, lng: 0 })).toMatchObject([{ distanceKm: 0 }]);
});

test('words with a position give the matches nearest first, with distances', async () => {
  await given.parish({ ...chicago, name: 'St. Joseph' });
  await given.parish({ ...peoria, name: 'St. Joseph the Worker' });
  await given.parish({ ...springfield, name: 'St. Anne' });

  expect(await search({ q: 'st joseph', lat: 39.69, lng: -89.59 })).toMatchObject([
    { city: 'Peoria', distanceKm: 111.19 },
    { city: 'Chicago' },
  ]);
});

test('matches near a favorite come first, with no distance', async () => {
  await given.parish({ ...chicago, name: 'St. Joseph' });
  await given.parish({ ...peoria, name: 'St. Joseph' });
  const favorite = await given.parish(springfield);

  const [first] = await search({ q: 'st joseph', nearParishId: favorite.id });

  expect(first.city).toBe('Peoria');
  expect(first).not.toHaveProperty('distanceKm');
});

test('a favorite that no longer exists is passed over', async () => {
  await given.parish(peoria);

  expect(await citiesFound({ q: 'brendan', nearParishId: 'gone' })).toEqual(['Peoria']);
});

test('a named town wins over nearness', async () => {
  await given.parish({ ...springfield, city: 'Chicago Heights' });
  await given.parish(chicago);

  expect(await citiesFound({ q: 'st brendan chicago', lat: 39.77, lng: -89.68 })).toEqual([
    'Chicago',
    'Chicago Heights',
  ]);
});

test('of two towns with one name the nearer comes first', async () => {
  await given.parish(springfield);
  await given.parish({ region: 'VT', lat: 43.3, lng: -72.48 });

  const [first] = await search({ q: 'springfield', lat: 44, lng: -73 });

  expect(first.region).toBe('VT');
});

test('"st paul" is the church close by, then the city, then the churches far off', async () => {
  await given.parish({ ...springfield, name: 'St. Paul' });
  await given.parish({ ...chicago, name: 'St. Paul' });
  await given.parish({ city: 'St. Paul', region: 'MN', lat: 44.95, lng: -93.09 });

  expect(await citiesFound({ q: 'st paul', lat: 39.8, lng: -89.65 })).toEqual([
    'Springfield',
    'St. Paul',
    'Chicago',
  ]);
});

test('"mass near me" gives the nearest', async () => {
  await Promise.all([chicago, peoria].map(given.parish));

  expect(await citiesFound({ q: 'mass near me', lat: 40, lng: -89 })).toEqual([
    'Peoria',
    'Chicago',
  ]);
});

test.each(['pekin il', 'catholic church near Pekin, Illinois'])(
  '"%s", a town with no parish, gives the nearest',
  async (q) => {
    await Promise.all([chicago, peoria].map(given.parish));

    expect(await guest.searchParishes({ q })).toMatchObject({
      nearestTo: 'Pekin, IL',
      parishes: [{ city: 'Peoria' }, { city: 'Chicago' }],
    });
  },
);

test('a town with its state is not taken for the beginnings of other words', async () => {
  await given.parish({ name: 'Our Lady of Hope', region: 'AZ' });

  expect(await guest.searchParishes({ q: 'hope, ar' })).toMatchObject({ nearestTo: 'Hope, AR' });
});

test.each(['st joseph pekin il', 'st joseph 61554'])(
  '"%s" finds the church of that name in the next town',
  async (q) => {
    await given.parish({ ...peoria, name: 'St. Joseph' });
    await given.parish({ ...peoria, name: 'St. Anne' });
    await given.parish({ ...chicago, name: 'St. Joseph' });

    expect(await search({ q })).toMatchObject([{ name: 'St. Joseph', city: 'Peoria' }]);
  },
);

test('words alone give no distance', async () => {
  await given.parish(springfield);

  const [parish] = await search({ q: 'Springfield' });

  expect(parish).not.toHaveProperty('distanceKm');
});

test.each(['62704', '62704-1234', '627041234', '62704-'])(
  '"%s" gives the parish in that ZIP before a closer one outside it',
  async (q) => {
    await given.parish({ ...springfield, postalCode: '62703' });
    await given.parish({ ...springfield, postalCode: '62704-0001', lat: 39.7 });

    expect(await search({ q })).toMatchObject([
      { postalCode: '62704-0001' },
      { postalCode: '62703' },
    ]);
  },
);

test('a ZIP with no parish in it gives the nearest ones', async () => {
  await Promise.all([chicago, springfield, peoria].map(given.parish));

  expect(await citiesFound({ q: '61554' })).toEqual(['Peoria', 'Springfield', 'Chicago']);
});

test('a ZIP of post-office boxes gives the parishes of its city', async () => {
  await Promise.all([chicago, springfield].map(given.parish));

  expect(await citiesFound({ q: '62705' })).toEqual(['Springfield', 'Chicago']);
});

test('a ZIP with a position gives distances from the position', async () => {
  await given.parish(peoria);

  expect(await search({ q: '61602', lat: 39.69, lng: -89.59 })).toMatchObject([
    { distanceKm: 111.19 },
  ]);
});

test('five digits that are no ZIP find nothing', async () => {
  await given.parish();

  expect(await search({ q: '00000' })).toEqual([]);
});

test.each([
  [{ lat: 999, lng: 0 }, 'The latitude must be a number from -90 to 90'],
  [{ lat: '', lng: 0 }, 'The latitude must be a number from -90 to 90'],
  [{ lat: 0, lng: 'west' }, 'The longitude must be a number from -180 to 180'],
  [{ lat: 40 }, 'The request must have both a latitude and a longitude, or neither'],
])('the position %o is refused: %s', async (query, message) => {
  await expect(search(query)).rejects.toMatchObject({ status: 400, message });
});

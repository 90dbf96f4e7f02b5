import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { given, guest, stop } = await startTestServer();
beforeEach(given.noParishes);
afterAll(stop);

test('when no parish has every word, those with the most come first', async () => {
  await given.parish({ name: 'St. Jude', city: 'Alton' });
  await given.parish({ name: 'St. Jude', city: 'Peoria' });
  await given.parish({ name: 'St. Anne', city: 'Alton' });

  expect(await guest.searchParishes({ q: 'shrine of st jude peoria' })).toMatchObject({
    partial: true,
    parishes: [
      { name: 'St. Jude', city: 'Peoria' },
      { name: 'St. Jude', city: 'Alton' },
    ],
  });
});

test('a parish with every word leaves out those with only some', async () => {
  await given.parish({ name: 'St. Jude' });
  await given.parish({ name: 'St. Jude Thaddeus' });

  const { parishes } = await guest.searchParishes({ q: 'st jude thaddeus' });

  expect(parishes).toMatchObject([{ name: 'St. Jude Thaddeus' }]);
});

test('"Saint" or "Our Lady" alone is no match', async () => {
  await given.parish({ name: 'St. Mary, Our Lady of Peace' });

  expect((await guest.searchParishes({ q: 'our lady of st zita' })).parishes).toEqual([]);
});

test('part of the name in the named town comes before all of it far away', async () => {
  await given.parish({
    name: 'Shrine of St. Jude Thaddeus',
    city: 'Chicago',
    lat: 41.88,
    lng: -87.62,
  });
  await given.parish({ name: 'St. Jude Chapel', city: 'Peoria', lat: 40.69, lng: -89.59 });

  const { parishes } = await guest.searchParishes({ q: 'st jude thaddeus peoria' });

  expect(parishes).toMatchObject([{ city: 'Peoria' }, { city: 'Chicago' }]);
});

test('a church that is listed by a shorter name comes before its namesake in the next town', async () => {
  await given.parish({ name: 'St. Jude Thaddeus', city: 'Pekin', lat: 40.57, lng: -89.64 });
  await given.parish({ name: 'St. Jude', city: 'Peoria', lat: 40.69, lng: -89.59 });

  const { parishes } = await guest.searchParishes({ q: 'st jude thaddeus peoria' });

  expect(parishes).toMatchObject([{ city: 'Peoria' }, { city: 'Pekin' }]);
});

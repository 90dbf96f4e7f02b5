import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { given, guest, stop } = await startTestServer();
afterAll(stop);

// All stand on one spot, so that only the ids settle their order. Each matches twice.
const parishes = await Promise.all(Array.from({ length: 30 }, () => given.parish()));
for (const parish of parishes) {
  await given.church(parish, { name: 'St. Brendan Chapel', city: 'Springfield' });
}

async function idsOnEveryPage(query, cursor?: string) {
  const page = await guest.searchParishes({ ...query, cursor });
  const later = page.nextCursor ? await idsOnEveryPage(query, page.nextCursor) : [];

  return [...page.parishes.map(({ id }) => id), ...later];
}

test('a page holds 25 parishes', async () => {
  expect((await guest.searchParishes({ q: 'springfield' })).parishes).toHaveLength(25);
});

test.each([
  ['a town', { q: 'springfield' }],
  ['a name near a position', { q: 'st brendan', lat: 40, lng: -89 }],
  ['a position', { lat: 40, lng: -89 }],
  ['a ZIP', { q: '62704' }],
  ['a ZIP with no parish', { q: '61554' }],
  ['a town with no parish', { q: 'pekin il' }],
  ['a typo', { q: 'sprngfield' }],
  ['some of the words', { q: 'brendan navigator' }],
])('the pages of a search by %s list each parish once', async (_kind, query) => {
  const ids = await idsOnEveryPage(query);

  expect(ids.toSorted()).toEqual(parishes.map(({ id }) => id).toSorted());
});

test('a cursor past the end gives an empty last page', async () => {
  expect(await guest.searchParishes({ q: 'springfield', cursor: '999999999' })).toEqual({
    parishes: [],
    nextCursor: null,
  });
});

test('a cursor that no page gave is refused', async () => {
  await expect(guest.searchParishes({ q: 'springfield', cursor: '-1' })).rejects.toMatchObject({
    status: 400,
    message: 'The place in the list must be one that an earlier page gave',
  });
});

import { loadSampleData } from '@parish/dev-server/sample-data/index';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { codesFrom } from './accounts/codes';

const server = await startTestServer();
const { context, clock, given, guest, stop } = server;
beforeEach(given.noParishes);
beforeEach(given.noUsers);
afterAll(stop);

test('loading the samples twice leaves fourteen parishes', async () => {
  await loadSampleData(context);
  await loadSampleData(context);

  const { parishes } = await guest.searchParishes({ lat: 39.8, lng: -89.65 });

  expect(parishes).toHaveLength(14);
});

test("in any year, St. Mary's coming week has each kind of event and a cancelled Mass", async () => {
  clock.set('2035-06-01T12:00:00Z');
  await loadSampleData(context);
  const { parishes } = await guest.searchParishes({ q: "Saint Mary's Springfield" });

  const { occurrences } = await guest.listOccurrences({
    parishIds: [parishes[0].id],
    from: '2035-06-01',
    to: '2035-06-07',
  });

  expect(new Set(occurrences.map(({ category }) => category)).size).toBe(4);
  expect(occurrences.filter(({ cancelled }) => cancelled)).toMatchObject([{ category: 'mass' }]);
});

test.each([
  ['member@example.org', { isPublisher: false, grants: [] }],
  [
    'staff@example.org',
    { grants: [{ role: 'admin', parish: { name: 'St. Mary of the Prairie' } }] },
  ],
  ['publisher@example.org', { isPublisher: true }],
])('the sample account %s has its role', async (email, account) => {
  await loadSampleData(context);

  expect(await codesFrom(server).signInAs({ email })).toMatchObject(account);
});

test('a claim and a report wait for the sample publisher', async () => {
  await loadSampleData(context);
  const { api } = await given.publisher();

  expect(await api.countWaiting()).toEqual({ claims: 1, reports: 1 });
});

import { loadSampleData } from '@parish/dev-server/sample-data/index';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { context, clock, given, guest, stop } = await startTestServer();
beforeEach(given.noParishes);
afterAll(stop);

test('loading the samples twice leaves a dozen parishes', async () => {
  await loadSampleData(context);
  await loadSampleData(context);

  const { parishes } = await guest.searchParishes({ lat: 39.8, lng: -89.65 });

  expect(parishes).toHaveLength(12);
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

import { blockTypes } from '@parish/contract';
import { loadDrawnCovers } from '@parish/dev-server/covers/drawn-covers';
import { loadSampleData } from '@parish/dev-server/sample-data/index';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { context, clock, given, guest, stop } = await startTestServer();
await loadDrawnCovers(context);
beforeEach(given.noParishes);
beforeEach(given.noUsers);
afterAll(stop);

async function editionsAfterStartOn(date) {
  clock.set(`${date}T12:00:00Z`);
  await loadSampleData(context);

  const { parishes } = await guest.searchParishes({ q: 'Mary of the Prairie' });
  return (await guest.listBulletins(parishes[0].id)).bulletins;
}

test("a later start adds that week's edition, with its season's cover", async () => {
  await editionsAfterStartOn('2027-02-08');

  const editions = await editionsAfterStartOn('2027-02-15');

  expect(editions).toHaveLength(6);
  expect(editions[0]).toMatchObject({ editionDate: '2027-02-14', cover: { season: 'lent' } });
});

test('a sample edition uses every type of block', async () => {
  const [latest] = await editionsAfterStartOn('2035-06-01');

  const { blocks } = await guest.getBulletin(latest.id);

  expect(new Set(blocks.map(({ type }) => type))).toEqual(new Set(blockTypes));
});

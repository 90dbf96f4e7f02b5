import { NearbyQuery } from '@parish/contract';
import { findNearby } from '@parish/server/features/schedule/nearby/find-nearby';
import { expect, test } from 'vitest';
import { watchQueries } from '../../support/watch-queries';
import { springfield, startNearbyServer } from './springfield';

const { given, guest, server } = await startNearbyServer();

const saturdayVigil = { start: '2027-01-02T17:00', rrule: 'FREQ=WEEKLY' };

async function whyEmpty(query = {}) {
  return (await guest.findNearby({ ...springfield, category: 'mass', ...query })).whyEmpty;
}

test('no church is in reach', async () => {
  await given.event(await given.parish({ lat: 45 }));

  expect(await whyEmpty()).toBe('no-churches');
});

test('a church with only a funeral has no known times, whatever the filters', async () => {
  await given.event(await given.parish(), { title: 'Funeral Mass' });

  expect(await whyEmpty({ language: 'es', occasion: 'sunday' })).toBe('no-times');
});

test('the Masses are in another language', async () => {
  await given.event(await given.parish(), saturdayVigil);

  expect(await whyEmpty({ language: 'es' })).toBe('language');
});

test('the Masses are on other days', async () => {
  await given.event(await given.parish(), saturdayVigil);

  expect(await whyEmpty({ occasion: 'holy-day' })).toBe('days');
});

test('the only Mass for Easter is a weekly vigil, which is off in the Triduum', async () => {
  await given.event(await given.parish(), saturdayVigil);

  expect(await whyEmpty({ occasion: 'sunday', after: '2027-03-24T12:00:00Z' })).toBe('triduum');
});

test('the only Mass is cancelled', async () => {
  const vigil = await given.event(await given.parish(), saturdayVigil);
  await given.cancelledOccurrence(vigil, '2027-01-09T17:00');

  expect(await whyEmpty()).toBe('cancelled');
});

test('a search that finds a Mass gives no reason', async () => {
  await given.event(await given.parish(), saturdayVigil);

  expect(await whyEmpty()).toBeUndefined();
});

async function countQueries(query) {
  const { context, rowCounts } = watchQueries(server.context);
  await findNearby(context, NearbyQuery.parse({ place: '62704', category: 'mass', ...query }));

  return rowCounts.length;
}

test('finding the reason takes at most one more query', async () => {
  await given.event(await given.parish(), saturdayVigil);

  const ofEmptySearch = await countQueries({ language: 'es', occasion: 'holy-day' });

  expect(ofEmptySearch).toBe((await countQueries({})) + 1);
});

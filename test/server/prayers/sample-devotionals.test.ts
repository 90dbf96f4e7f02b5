import { addSampleDevotionals } from '@parish/dev-server/sample-data/devotionals';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { context, guest, stop } = await startTestServer();
afterAll(stop);

test.each([
  ['the Immaculate Conception', '2026-12-08', 'With Mary'],
  ['a weekday of Advent', '2026-12-15', 'Keep Watch'],
  ['Christmas', '2026-12-25', 'God with Us'],
  ['Saint Stephen', '2026-12-26', 'Friends of God'],
  ['the Epiphany', '2027-01-03', 'Light for the Nations'],
])('the sample devotional of %s takes its theme from the day', async (_day, date, theme) => {
  await addSampleDevotionals(context);

  expect(await guest.getDevotional(date)).toMatchObject({ theme });
});

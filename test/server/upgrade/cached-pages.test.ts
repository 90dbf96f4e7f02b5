import { createClient } from '@parish/client';
import { afterAll, expect, test } from 'vitest';
import about from '../../releases/0.1.0/about.json';
import { startServerOnReleasedData } from '../../support/upgraded-server';

const { url, stop } = await startServerOnReleasedData();
afterAll(stop);

test('the page of a bulletin from before an upgrade is gone as soon as it is deleted', async () => {
  const staff = createClient({ baseUrl: url, fetch, token: () => about.tokens.staff });
  const pageUrl = `${url}/bulletins/${about.bulletin.id}`;
  const before = await fetch(pageUrl);

  await staff.withdrawBulletin(about.bulletin.id);
  await staff.deleteDraftBulletin(about.bulletin.id);

  expect(before.status).toBe(200);
  expect((await fetch(pageUrl)).status).toBe(404);
});

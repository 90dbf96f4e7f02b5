import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { url, given, stop } = await startTestServer();
afterAll(stop);

async function open(path) {
  const response = await fetch(`${url}${path}?language=es`);

  return { status: response.status, page: await response.text() };
}

test.each([
  '/bulletins/BULLETIN',
  '/parishes/PARISH',
  '/embed/parishes/PARISH',
  '/privacy',
  '/terms',
])('%s is the same page with a slash at its end', async (pattern) => {
  const { id, parishId } = await given.bulletin(await given.parish());
  const path = pattern.replace('BULLETIN', id).replace('PARISH', parishId);

  expect(await open(`${path}/`)).toEqual({ ...(await open(path)), status: 200 });
});

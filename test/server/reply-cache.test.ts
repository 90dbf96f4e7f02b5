import { createApi } from '@parish/server/http/api';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../support/test-server';

const { context, settings, clock, logLines, stop } = await startTestServer({
  REQUESTS_PER_MINUTE: '1',
});
afterAll(stop);

/** A cached route whose reply says how many times it has been worked out. */
async function cachedRoute() {
  let edition = 0;
  const handler = vi.fn(async () => ({ edition: ++edition }));
  const api = await createApi(context, settings);
  api.get('/notice', { config: { access: 'anyone', cached: true } }, handler);

  return {
    handler,
    get: (query = '', headers = {}) => api.inject({ url: `/notice${query}`, headers }),
  };
}

test('a second request is answered from memory, past the rate limit', async () => {
  const { get } = await cachedRoute();
  await get();

  expect((await get()).json()).toEqual({ edition: 1 });
});

test('another query gets a reply of its own', async () => {
  const { get } = await cachedRoute();
  await get('?language=en');

  expect((await get('?language=es')).json()).toEqual({ edition: 2 });
});

test('a reply is worked out afresh after half a minute', async () => {
  const { get } = await cachedRoute();
  clock.set('2027-01-10T09:00:00Z');
  await get();

  clock.set('2027-01-10T09:00:31Z');

  expect((await get()).json()).toEqual({ edition: 2 });
});

test('a CDN may keep a reply for less than the other half of the minute', async () => {
  const { get } = await cachedRoute();

  expect((await get()).headers['cache-control']).toContain('public, max-age=25');
});

test('a caller who has the reply already gets a 304 with no body', async () => {
  const { get } = await cachedRoute();
  const { etag } = (await get()).headers;

  expect(await get('', { 'if-none-match': etag })).toMatchObject({ statusCode: 304, body: '' });
});

test('a failure is not kept', async () => {
  const { get, handler } = await cachedRoute();
  handler.mockRejectedValueOnce(new Error('The database is restarting'));
  await get();

  expect((await get()).statusCode).toBe(200);
});

test('a cached route writes no log line', async () => {
  const { get } = await cachedRoute();
  const linesBefore = logLines.length;

  await get();

  expect(logLines).toHaveLength(linesBefore);
});

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError, createClient, ReplyMismatchError, UnreachableError } from './index';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const noParishes = async () => Response.json({ parishes: [] });

/** Resolves to the reply or to the error, with every retry and time-out played through. */
async function search(fetch, query = { q: 'Spr' }) {
  const client = createClient({ baseUrl: 'https://example.org/api', fetch });
  const outcome = client.searchParishes(query).catch((error) => error);

  await vi.advanceTimersByTimeAsync(10_000);
  return outcome;
}

test("a search is sent under the server's path, with its text escaped", async () => {
  const fetch = vi.fn(noParishes);

  await search(fetch, { q: 'Peter & Paul', lat: undefined });

  expect(fetch.mock.calls[0][0].url).toBe('https://example.org/api/v1/parishes?q=Peter+%26+Paul');
});

test('an error reply becomes an ApiError with its status, code and message', async () => {
  const error = { code: 'bad_input', message: 'q is required' };

  const outcome = await search(async () => Response.json({ error }, { status: 400 }));

  expect(outcome).toBeInstanceOf(ApiError);
  expect(outcome).toMatchObject({ status: 400, ...error });
});

test('a dropped connection is tried again', async () => {
  const fetch = vi.fn(noParishes).mockRejectedValueOnce(new TypeError('Network request failed'));

  expect(await search(fetch)).toEqual({ parishes: [], nextCursor: null });
});

const busyFor = (seconds: number) => async () =>
  Response.json(
    { error: { code: 'busy', message: 'Busy' } },
    { status: 503, headers: { 'retry-after': String(seconds) } },
  );

test('a busy server is asked again after the wait that it names, twice at most', async () => {
  const start = Date.now();
  const askedAt = [];

  await search(() => {
    askedAt.push(Date.now() - start);
    return busyFor(3)();
  });

  expect(askedAt).toEqual([0, 3_000, 6_000]);
});

test('a server that names a long wait is not asked again', async () => {
  const fetch = vi.fn(busyFor(60));

  await search(fetch);

  expect(fetch).toHaveBeenCalledOnce();
});

test.each([
  ['a wait', busyFor(5)],
  ['the next try', () => new Promise(() => {})],
])('when time runs out during %s, a busy server is still said to be busy', async (_, later) => {
  const fetch = vi.fn(later).mockImplementationOnce(busyFor(5));

  expect(await search(fetch)).toMatchObject({ name: 'ApiError', code: 'busy' });
});

test('a field from a newer server is passed over', async () => {
  const outcome = await search(async () => Response.json({ parishes: [], novelty: true }));

  expect(outcome).toEqual({ parishes: [], nextCursor: null });
});

test('our own reply in an unexpected shape is a mismatch', async () => {
  const outcome = await search(async () => Response.json({ parishes: 'none' }));

  expect(outcome).toBeInstanceOf(ReplyMismatchError);
});

test.each([
  ['no signal', () => Promise.reject(new TypeError('Network request failed'))],
  ["Expo's own kind of network error", () => Promise.reject(new Error('fetch failed: offline'))],
  ['ten seconds of silence', () => new Promise(() => {})],
  ['a reply that stalls half way', async () => new Response(new ReadableStream())],
  ["a gateway's error", async () => new Response('Bad Gateway', { status: 502 })],
  ['a Wi-Fi login page', async () => new Response('<html>Accept the terms</html>')],
  ["someone else's JSON", async () => Response.json({ captive: true })],
  ["someone else's refusal", async () => Response.json({ error: 'blocked' }, { status: 401 })],
])('%s means that the server is unreachable', async (_fault, fetch) => {
  expect(await search(fetch)).toBeInstanceOf(UnreachableError);
});

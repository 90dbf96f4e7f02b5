import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { createHttpFeedFetcher } from '@parish/server/gateways/http-feed-fetcher';
import { expect, onTestFinished, test } from 'vitest';

const onLoopback = { allowIPAddressList: ['127.0.0.1'] };
const unreachable = { reason: expect.stringContaining('could not be reached') };

async function startFeed(answer) {
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    answer(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { port } = server.address();
  return { url: `http://127.0.0.1:${port}/secret.ics`, port, paths };
}

test('a calendar is fetched through a redirect', async () => {
  const feed = await startFeed((response) => response.end('BEGIN:VCALENDAR'));
  const { url } = await startFeed((response) =>
    response.writeHead(302, { location: feed.url }).end(),
  );

  const { bytes } = await createHttpFeedFetcher(onLoopback).fetch(url);

  expect(String(bytes)).toBe('BEGIN:VCALENDAR');
});

test('a private address is never connected to', async () => {
  const { url, paths } = await startFeed((response) => response.end());

  expect(await createHttpFeedFetcher().fetch(url)).toEqual(unreachable);
  expect(paths).toEqual([]);
});

test('a redirect to a private address is not followed', async () => {
  const inner = await startFeed((response) => response.end());
  // The same loopback server, in a spelling that the allow list does not have.
  const location = `http://[::ffff:127.0.0.1]:${inner.port}/`;
  const { url } = await startFeed((response) => response.writeHead(302, { location }).end());

  expect(await createHttpFeedFetcher(onLoopback).fetch(url)).toEqual(unreachable);
  expect(inner.paths).toEqual([]);
});

test('a reply that never ends is given up', async () => {
  const { url } = await startFeed((response) => response.write('BEGIN:'));

  const fetched = await createHttpFeedFetcher({ ...onLoopback, timeoutMs: 100 }).fetch(url);

  expect(fetched).toEqual({ reason: 'The calendar took too long to answer.' });
});

test('a small reply that unpacks past the limit is given up', async () => {
  const packed = gzipSync(Buffer.alloc(21 * 1024 * 1024));
  const { url } = await startFeed((response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(packed),
  );

  const fetched = await createHttpFeedFetcher(onLoopback).fetch(url);

  expect(fetched).toEqual({ reason: 'The calendar is larger than 20 MB.' });
});

test('an error is told by its status, without the address', async () => {
  const { url } = await startFeed((response) => response.writeHead(404).end());

  const fetched = await createHttpFeedFetcher(onLoopback).fetch(url);

  expect(fetched).toEqual({ reason: 'The calendar’s address answered with error 404.' });
});

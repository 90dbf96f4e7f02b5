import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

/** Keeps what is PUT and gives it back, as S3 does. It checks no signature. */
async function startBucket() {
  const objects = new Map();
  const server = createServer(async (request, response) => {
    const [key] = request.url.split('?');
    if (request.method === 'PUT') objects.set(key, await buffer(request));

    response.writeHead(objects.has(key) ? 200 : 404);
    response.end(request.method === 'GET' ? objects.get(key) : undefined);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return { objects, url: `http://127.0.0.1:${server.address().port}` };
}

test('with a bucket, a picture is kept there and served from there', async () => {
  const bucket = await startBucket();
  const { given, guest, stop } = await startTestServer({
    IMAGE_STORE: 's3://pictures',
    S3_ENDPOINT: bucket.url,
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test',
  });
  onTestFinished(stop);
  const picture = await given.upload(await given.parish());

  const response = await fetch(guest.pictureUrl(picture, 160));

  expect(await buffer(response.body)).toEqual(
    bucket.objects.get(`/pictures/${picture.id}/160.webp`),
  );
});

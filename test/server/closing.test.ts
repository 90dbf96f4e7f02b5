import { once, EventEmitter } from 'node:events';
import { createApi } from '@parish/server/http/api';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { context, stop } = await startTestServer();
afterAll(stop);

test('a server told to stop in the middle of a request stops once it has answered', async () => {
  const api = await createApi(context);
  const work = new EventEmitter();
  api.get('/slow', { config: { access: 'anyone' } }, async () => {
    work.emit('begun');
    await once(work, 'done');
    return {};
  });
  const reply = fetch(`${await api.listen({ host: '127.0.0.1', port: 0 })}/slow`);
  await once(work, 'begun');

  const stopping = api.close();
  await expect.poll(() => api.server.listening).toBe(false);
  work.emit('done');
  await stopping;

  expect((await reply).status).toBe(200);
});

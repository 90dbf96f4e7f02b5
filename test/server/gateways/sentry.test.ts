import { afterAll, expect, test } from 'vitest';
import manifest from '../../../apps/server/package.json';
import { failRequest, faults, privateData } from './faults-with-private-data';
import { startLoopbackService } from './loopback-service';
import { productionContextWith } from './production-context';

const sentry = await startLoopbackService();
afterAll(sentry.stop);

/** All that reaches Sentry from a server that starts, meets the fault and stops. */
async function sentAfter(fault) {
  const requests = sentry.answer(() => [200, {}]);
  const context = await productionContextWith({
    SENTRY_DSN: `${sentry.url.replace('//', '//key@')}/1`,
  });
  context.log.level = 'silent';

  await failRequest(context, fault);
  await context.close();

  return requests.map(({ body }) => body).join('\n');
}

test('a fault reaches Sentry with the version and the route', async () => {
  const sent = await sentAfter(() => Promise.reject(new RangeError('No such week')));

  expect(JSON.parse(sent.split('\n').at(-1))).toMatchObject({
    release: `parish-server@${manifest.version}`,
    tags: { route: '/notes/:id' },
    exception: { values: [{ type: 'RangeError', value: 'No such week' }] },
  });
});

test.each(faults)('%s reaches Sentry without private data', async (_case, fault) => {
  const sent = await sentAfter(fault);

  expect(sent).toContain('"exception"');
  expect(sent).not.toMatch(privateData);
});

test('a request that goes well sends Sentry nothing', async () => {
  expect(await sentAfter(() => ({}))).toBe('');
});

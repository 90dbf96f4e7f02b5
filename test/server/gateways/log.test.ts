import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { failRequest, faults, privateData } from './faults-with-private-data';

const { context, logLines, stop } = await startTestServer();
afterAll(stop);

test.each(faults)('%s is logged without private data', async (_case, fault) => {
  const linesBefore = logLines.length;

  await failRequest(context, fault);

  const logged = logLines.slice(linesBefore).join();
  expect(logged).toContain('unexpected error');
  expect(logged).not.toMatch(privateData);
});

test('an error logged with no words of ours is masked too', () => {
  context.log.warn({ err: new Error('Code 482913 was not sent for /v1/parishes?q=Peoria') });

  expect(JSON.parse(logLines.at(-1)).msg).toBe(
    'Code [number] was not sent for /v1/parishes?[query]',
  );
});

test('a logged error still says what went wrong, and where', () => {
  const message = 'violates "group_memberships_group_id_user_id_key"';

  context.reportError(new RangeError(message));

  expect(JSON.parse(logLines.at(-1)).err).toEqual({
    type: 'RangeError',
    message,
    stack: expect.stringContaining('log.test.ts'),
  });
});

test("the job queue's warnings are logged, without their data", () => {
  context.jobs.emit('warning', { message: 'Slow query', data: { values: ['Pray for Agnes'] } });

  expect(logLines.at(-1)).toContain('Slow query');
  expect(logLines.at(-1)).not.toMatch(privateData);
});

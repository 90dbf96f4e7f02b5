import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { acceptConnectionsFirst } from './accept-first';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

/** Resolves to how many of a burst's connections were accepted before the waiting work went on. */
async function acceptedFirst(burst, { millisecondsEach }) {
  const server = new EventEmitter();
  let accepted = 0;
  const waited = acceptConnectionsFirst(server).then(() => accepted);

  while (accepted < burst) {
    server.emit('connection');
    accepted += 1;
    vi.advanceTimersByTime(millisecondsEach);
    await setImmediate();
  }
  return waited;
}

test('work waits until a burst of connections has been accepted', async () => {
  expect(await acceptedFirst(500, { millisecondsEach: 0 })).toBe(500);
});

test('connections that keep coming do not hold it up for ever', async () => {
  expect(await acceptedFirst(500, { millisecondsEach: 10 })).toBeLessThan(20);
});

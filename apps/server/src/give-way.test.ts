import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { giveWay } from './give-way';

// No slice ever has time left.
beforeEach(() => void vi.spyOn(performance, 'now').mockReturnValue(NaN));
afterEach(() => vi.restoreAllMocks());

test('however many long jobs there are, other work waits for a piece of only one', async () => {
  const order = [];
  const longJobs = [1, 2, 3].map(() => giveWay().then(() => order.push('long')));

  await longJobs[0];
  await setImmediate();
  order.push('other');
  await Promise.all(longJobs);

  expect(order.at(-1)).toBe('long');
});

test('other work gets many turns of the event loop before a long job goes on', async () => {
  const goOn = vi.fn();
  const longJob = giveWay().then(goOn);

  await setImmediate();
  await setImmediate();
  await setImmediate();

  expect(goOn).not.toHaveBeenCalled();
  await longJob;
});

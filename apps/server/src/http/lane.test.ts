import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLane } from './lane';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Returns a function that sends a job from each address. A job runs until the test ends it. */
function openLane(limits = {}) {
  const lane = createLane({ places: 2, queueLength: 10, waitSeconds: 5, ...limits });

  function send(address) {
    const work = Promise.withResolvers();
    const job = {
      state: 'waiting',
      hasHungUp: false,
      finish: () => settleAfter(work.resolve),
      fail: () => settleAfter(() => work.reject({ code: 'failed' })),
    };

    lane({ caller: address, hasHungUp: () => job.hasHungUp }, () => {
      job.state = 'running';
      return work.promise;
    }).then(
      () => (job.state = 'done'),
      ({ code }) => (job.state = code),
    );
    return job;
  }

  return (...addresses) => settleAfter(() => addresses.map(send));
}

async function settleAfter(action) {
  const result = action();
  await vi.advanceTimersByTimeAsync(0);
  return result;
}

const statesOf = (jobs) => jobs.map(({ state }) => state);

test('only as many run as there are places', async () => {
  const jobs = await openLane()('ann', 'ben', 'cy');

  expect(statesOf(jobs)).toEqual(['running', 'running', 'waiting']);
});

test.each(['finish', 'fail'])('work gives up its place, should it %s', async (end) => {
  const [first, , third] = await openLane()('ann', 'ben', 'cy');

  await first[end]();

  expect(third.state).toBe('running');
});

test('one address leaves a place for others', async () => {
  const jobs = await openLane()('ann', 'ann', 'ben');

  expect(statesOf(jobs)).toEqual(['running', 'waiting', 'running']);
});

test('addresses take turns', async () => {
  const [first, , second, third, other] = await openLane()('ann', 'ben', 'ann', 'ann', 'cy');

  await first.finish();
  await second.finish();

  expect(statesOf([third, other])).toEqual(['waiting', 'running']);
});

test('a congregation on one address may fill the whole queue, and no more', async () => {
  const jobs = await openLane({ queueLength: 2 })('wifi', 'wifi', 'wifi', 'wifi');

  expect(statesOf(jobs)).toEqual(['running', 'waiting', 'waiting', 'busy']);
});

test('in a full queue, the address with most waiting makes room for a newcomer', async () => {
  const jobs = await openLane({ queueLength: 2 })('ann', 'ben', 'ann', 'ann', 'cy');

  expect(statesOf(jobs.slice(2))).toEqual(['waiting', 'busy', 'waiting']);
});

test('what has waited too long is refused, and what is running goes on', async () => {
  const jobs = await openLane()('ann', 'ann');

  await vi.advanceTimersByTimeAsync(5_000);

  expect(statesOf(jobs)).toEqual(['running', 'busy']);
});

test('the work of a caller who hung up while waiting is never begun', async () => {
  const [first, second, third] = await openLane()('ann', 'ann', 'ann');

  second.hasHungUp = true;
  await first.finish();

  expect(statesOf([second, third])).toEqual(['busy', 'running']);
});

test('hanging up frees no place while the work still runs', async () => {
  const send = openLane();
  const [first] = await send('ann');

  first.hasHungUp = true;

  expect(statesOf(await send('ann'))).toEqual(['waiting']);
});

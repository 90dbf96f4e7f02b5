import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

const sliceMs = 4;
const longestPauseMs = 20;
const turnsInPause = 30;

// One piece of long work resumes after each pause. If all did, a cheap request would
// wait for every one of them at each of its queries.
const oneAtATime = pLimit(1);

let sliceEnd = 0;

/** Long work calls this between its pieces. Every few milliseconds, it lets other requests run. */
export async function giveWay(): Promise<void> {
  if (performance.now() < sliceEnd) return;

  await oneAtATime(pause);
  sliceEnd = performance.now() + sliceMs;
}

/**
 * Node accepts one connection in each turn of the event loop, so with a single turn a crowd of new
 * callers would wait a slice each. A turn with nothing to do takes microseconds.
 */
async function pause(): Promise<void> {
  const end = performance.now() + longestPauseMs;

  for (let turn = 0; turn < turnsInPause; turn += 1) {
    await setImmediate();
    if (performance.now() > end) return;
  }
}

import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

const sliceMs = 4;

// One piece of long work resumes in each turn of the event loop. If all did, a cheap request would
// wait for every one of them at each of its queries.
const oneAtATime = pLimit(1);

let sliceEnd = 0;

/** Long work calls this between its pieces. Every few milliseconds, it lets other requests run. */
export async function giveWay(): Promise<void> {
  if (performance.now() < sliceEnd) return;

  await oneAtATime(() => setImmediate());
  sliceEnd = performance.now() + sliceMs;
}

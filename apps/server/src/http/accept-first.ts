import type { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';

const longestWaitMs = 100;

/**
 * Waits while new connections keep arriving. Node accepts one in each turn of the event loop, so
 * any work that is done during a burst of them delays every caller who is not yet accepted.
 */
export async function acceptConnectionsFirst(server: EventEmitter): Promise<void> {
  const end = performance.now() + longestWaitMs;

  while (await acceptsInNextTurn(server)) {
    if (performance.now() > end) return;
  }
}

async function acceptsInNextTurn(server: EventEmitter): Promise<boolean> {
  let accepted = 0;
  const count = () => (accepted += 1);

  server.on('connection', count);
  // The first of these only ends the present turn.
  await setImmediate();
  await setImmediate();
  server.off('connection', count);

  return accepted > 0;
}

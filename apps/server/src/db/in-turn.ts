import pTimeout from 'p-timeout';
import { DatabaseTimeout } from './timeout';

/** For each key, a promise that resolves when everyone now in its line has left. */
const lines = new Map<string, Promise<unknown>>();

/**
 * Runs the work once this process's earlier work with the same key is done. Unlike a wait for a
 * lock in PostgreSQL, this wait holds no connection.
 */
export async function inTurn<Result>(
  key: string,
  longestWaitInMilliseconds: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const { turn, leave } = joinLine(key);

  try {
    await pTimeout(turn, {
      milliseconds: longestWaitInMilliseconds,
      message: new DatabaseTimeout('An earlier change took too long'),
    });
    return await work();
  } finally {
    leave();
  }
}

function joinLine(key: string) {
  const turn = lines.get(key) ?? Promise.resolve();
  const left = Promise.withResolvers<undefined>();

  const line = Promise.all([turn, left.promise]).then(() => {
    if (lines.get(key) === line) lines.delete(key);
  });
  lines.set(key, line);

  return {
    turn,
    leave: () => {
      left.resolve(undefined);
    },
  };
}

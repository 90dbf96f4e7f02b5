import { setTimeout } from 'node:timers/promises';

const shareForMessages = 0.8;

/**
 * Reads `rateLimit` and `rateDelta` from SMTP_URL, as nodemailer names them. Its own limiter spends
 * a whole period's allowance at the period's start, which leaves the provider no room for a code.
 */
export function millisecondsBetweenMessages(url: string): number {
  const { searchParams } = new URL(url);
  const limit = Number(searchParams.get('rateLimit'));
  const periodMs = Number(searchParams.get('rateDelta')) || 1000;

  return limit > 0 ? periodMs / (limit * shareForMessages) : 0;
}

/** Gives a function that lets its callers through one at a time, this far apart. */
export function createRateLimiter(gapMs: number): () => Promise<void> {
  let nextTurn = Promise.resolve();

  // Each wait begins when the last has ended, so a process that stalls sends no burst afterwards.
  return function waitForTurn() {
    const turn = nextTurn;
    if (gapMs > 0) nextTurn = turn.then(() => setTimeout(gapMs));

    return turn;
  };
}

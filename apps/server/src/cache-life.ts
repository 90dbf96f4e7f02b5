import type { Clock } from './clock';

/** Options for an `LRUCache` whose entries may be out of date for no longer than that. */
export function forHalfAMinute(clock: Clock) {
  return { ttl: 30_000, ttlResolution: 0, perf: { now: () => clock.now().getTime() } };
}

/** Stands still until a test sets it, so that no test depends on the day it is run. */
export function createTestClock() {
  let now = new Date('2027-01-07T15:00:00Z');

  return {
    now: () => now,
    /** Never fires. The worker's controls do that work when a test asks. */
    every: () => () => undefined,
    set(instant: string | Date) {
      now = new Date(instant);
    },
    skipDays(days: number) {
      now = new Date(now.getTime() + days * 24 * 60 * 60_000);
    },
  };
}

export type TestClock = ReturnType<typeof createTestClock>;

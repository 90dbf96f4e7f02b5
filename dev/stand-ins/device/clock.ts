/** A clock that changes only when it is set. */
export function createStandInClock(start: Date | string) {
  let instant = start;

  return {
    now: () => new Date(instant),
    set(next: Date | string) {
      instant = next;
    },
  };
}

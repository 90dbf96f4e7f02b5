import { millisecondsInMinute, toWallMinute, toWallTime, wallTimeAt } from '@parish/contract';

const millisecondsInDay = 24 * 60 * millisecondsInMinute;

/** `wallTimeAt` for many instants. Intl is slow, so it is asked once about each day. */
export function createWallClock(timezone: string): (instant: number) => string {
  const offsets = new Map<number, number>();

  function offsetAt(instant: number): number {
    const offset =
      offsets.get(instant) ??
      toWallMinute(wallTimeAt(new Date(instant), timezone)) - instant / millisecondsInMinute;

    offsets.set(instant, offset);
    return offset;
  }

  return (instant) => {
    const dayStart = instant - (instant % millisecondsInDay);
    const clocksChange = offsetAt(dayStart) !== offsetAt(dayStart + millisecondsInDay);

    return toWallTime(instant / millisecondsInMinute + offsetAt(clocksChange ? instant : dayStart));
  };
}

import { type Occurrence, toWallMinute } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { formatZonedTime, inZone } from '../events/zoned-time';

/** An event of several days, cut into the stretches between the days on which it is off. */
export function stretchesOf(occurrence: Occurrence, timezone: string): Occurrence[] {
  const [dateOff, ...later] = occurrence.cancelledDates ?? [];
  if (!dateOff) return [occurrence];

  const startOf = (date: string) =>
    formatZonedTime(inZone(toWallMinute(`${date}T00:00`), timezone));
  const nextDate = addDays(dateOff, 1);

  const before = { ...occurrence, end: startOf(dateOff) };
  const after = {
    ...occurrence,
    start: startOf(nextDate),
    originalStart: `${nextDate}T00:00`,
    cancelledDates: later,
  };

  return [before, ...stretchesOf(after, timezone)].filter(
    ({ start, end }) => new Date(start) < new Date(end),
  );
}

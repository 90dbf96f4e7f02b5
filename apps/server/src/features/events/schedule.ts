import { startsWithin, type Recurrence } from './recurrence';
import { isWithin, toWallMinute, type Span } from './wall-time';
import { inZone, type ZonedTime } from './zoned-time';

/** When an event happens. All its times are wall times. */
interface Schedule extends Recurrence {
  localEnd: string;
  changes: OccurrenceChange[];
}

export interface OccurrenceChange {
  originalStart: string;
  cancelled: boolean;
  movedStart: string | null;
  movedEnd: string | null;
}

/** When one occurrence happens. */
export interface Slot {
  start: ZonedTime;
  end: ZonedTime;
  cancelled: boolean;
}

/** The occurrences that start within the span, in no set order. Cancelled ones are among them. */
export function expandSchedule(schedule: Schedule, span: Span): Slot[] {
  const { localStart, localEnd, timezone, changes } = schedule;
  const usualLength = lengthOf(localStart, localEnd);

  // An event starts once at any instant, even if a move or daylight saving brings two together.
  const slots = new Map<number, Slot>();

  function add(wallMinute: number, length: number, cancelled: boolean) {
    const start = inZone(wallMinute, timezone);
    const end = inZone(start.wallMinute + length, timezone);
    slots.set(start.instant, { start, end, cancelled });
  }

  for (const start of startsWithin(schedule, span)) {
    const change = changes.find(({ originalStart }) => toWallMinute(originalStart) === start);
    if (!change?.movedStart) add(start, usualLength, change?.cancelled ?? false);
  }

  for (const { movedStart, movedEnd, cancelled } of changes) {
    if (movedStart && movedEnd && isWithin(movedStart, span)) {
      add(toWallMinute(movedStart), lengthOf(movedStart, movedEnd), cancelled);
    }
  }

  return [...slots.values()];
}

/** By the wall clock, so that Adoration until 07:00 ends at 07:00 on the night the clocks change. */
function lengthOf(start: string, end: string): number {
  return toWallMinute(end) - toWallMinute(start);
}

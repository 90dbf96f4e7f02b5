import { startsWithin, type Recurrence } from './recurrence';
import {
  fromWallMilliseconds,
  inZone,
  isWithin,
  toWallMilliseconds,
  type Span,
  type ZonedTime,
} from './wall-time';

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

  function add(wallStart: string, length: number, cancelled: boolean) {
    const start = inZone(wallStart, timezone);
    const wallEnd = fromWallMilliseconds(toWallMilliseconds(start.wallTime) + length);
    slots.set(start.instant, { start, end: inZone(wallEnd, timezone), cancelled });
  }

  for (const start of startsWithin(schedule, span)) {
    const change = changes.find(({ originalStart }) => originalStart === start);
    if (!change?.movedStart) add(start, usualLength, change?.cancelled ?? false);
  }

  for (const { movedStart, movedEnd, cancelled } of changes) {
    if (movedStart && movedEnd && isWithin(movedStart, span)) {
      add(movedStart, lengthOf(movedStart, movedEnd), cancelled);
    }
  }

  return [...slots.values()];
}

/** By the wall clock, so that Adoration until 07:00 ends at 07:00 on the night the clocks change. */
function lengthOf(start: string, end: string): number {
  return toWallMilliseconds(end) - toWallMilliseconds(start);
}

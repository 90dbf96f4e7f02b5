import { type EventDetails, minutesBetween, toWallMinute } from '@parish/contract';
import type { DayAnswers } from './day-answers';
import { type Series, startsWithin } from './recurrence';
import { isWithin, type Span } from './span';
import { inZone, type ZonedTime } from './zoned-time';

/** When an event happens. All its times are wall times. */
export interface Schedule extends Series {
  localEnd: string;
  changes: OccurrenceChange[];
}

export interface OccurrenceChange extends DayAnswers {
  originalStart: string;
  cancelled: boolean;
  movedStart: string | null;
  movedEnd: string | null;
  details: Partial<EventDetails> | null;
  /** True of a move that only brings an imported series from another time zone to the parish's. */
  routine: boolean;
}

/** The times of one occurrence. `toOccurrence` adds its title, place and other details. */
export interface Slot {
  /** Where the rule puts it, in minutes since 1970 on the parish's wall clock. */
  originalMinute: number;
  start: ZonedTime;
  end: ZonedTime;
  change?: OccurrenceChange;
}

/** The occurrences that start within the span, in no set order. Cancelled ones are among them. */
export function expandSchedule(schedule: Schedule, span: Span): Slot[] {
  const { localStart, localEnd, timezone, changes } = schedule;
  const usualLength = minutesBetween(localStart, localEnd);

  function slotAt(wallMinute: number, length: number, change?: OccurrenceChange): Slot {
    const originalMinute = change ? toWallMinute(change.originalStart) : wallMinute;
    const start = inZone(wallMinute, timezone);

    return { originalMinute, start, end: inZone(start.wallMinute + length, timezone), change };
  }

  const changesByStart = new Map(changes.map((each) => [toWallMinute(each.originalStart), each]));

  // A rule starts once at any instant, even if daylight saving brings two of its hours together.
  const unmoved = new Map<number, Slot>();

  for (const start of startsWithin(schedule, span)) {
    const change = changesByStart.get(start);
    if (change?.movedStart) continue;

    const slot = slotAt(start, usualLength, change);
    unmoved.set(slot.start.instant, slot);
  }

  const slots = [...unmoved.values()];

  for (const change of changes) {
    const { movedStart, movedEnd } = change;
    if (movedStart && movedEnd && isWithin(movedStart, span)) {
      slots.push(slotAt(toWallMinute(movedStart), minutesBetween(movedStart, movedEnd), change));
    }
  }

  return slots;
}

export function longestMinutesOf({ localStart, localEnd, changes }: Schedule): number {
  const moved = changes.map(({ movedStart, movedEnd }) =>
    movedStart && movedEnd ? minutesBetween(movedStart, movedEnd) : 0,
  );

  return Math.max(minutesBetween(localStart, localEnd), ...moved);
}

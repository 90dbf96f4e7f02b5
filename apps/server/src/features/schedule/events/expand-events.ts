import { limits } from '@parish/contract';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { giveWay } from '../../../give-way';
import { Refusal } from '../../../refusal';
import { expandSchedule, type OccurrenceChange, type Schedule, type Slot } from './schedule';
import type { Span } from './span';
import type { StoredEvent } from './stored-event';

export interface ScheduledEvent extends StoredEvent {
  changes: OccurrenceChange[];
  calendarRegion: CalendarRegion;
  /** Whether its series follows an outside calendar. */
  imported: boolean;
  /** Of its parish, as far as they bear on the dates that were loaded. */
  closedDates: string[];
}

export interface EventSlot {
  event: ScheduledEvent;
  slot: Slot;
}

export function detailsOf(event: StoredEvent, { change }: Slot) {
  return change?.details ? { ...event, ...change.details } : event;
}

// A slot is one step. An ordinary parish's month has fewer, and so never waits among long work.
const stepsAtOnce = 500;
const stepsForEachEvent = 5;

const millisecondsInDay = 24 * 60 * 60 * 1000;

/** Each event's slots within its span, in no set order. */
export async function expandEvents(
  events: ScheduledEvent[],
  spanOf: (schedule: Schedule) => Span,
  most: number = limits.occurrencesAtOnce,
): Promise<EventSlot[]> {
  const found: EventSlot[] = [];
  const slotsBySchedule = new Map<string, Slot[]>();
  let steps = 0;

  for (const event of events) {
    const key = scheduleKeyOf(event);
    const slots = slotsBySchedule.get(key) ?? expandSchedule(event, spanOf(event));
    slotsBySchedule.set(key, slots);

    for (const slot of slots) found.push({ event, slot });

    if (found.length > most) {
      throw new Refusal('too_large', 'These dates hold too many occurrences. Ask for fewer days');
    }

    steps += stepsForEachEvent + slots.length;
    if (steps >= stepsAtOnce) {
      steps = 0;
      await giveWay();
    }
  }
  return found;
}

/** Equal for events with the same times. In a city, a hundred churches have Sundays at 9:00. */
function scheduleKeyOf(event: ScheduledEvent) {
  const { id, localStart, localEnd, rrule, season, timezone, changes } = event;

  return changes.length > 0 ? id : [localStart, localEnd, rrule, season, timezone].join();
}

/** Groups of those that start together, soonest first. A day is sorted only when it is reached. */
export function* groupByStart(found: EventSlot[]): Generator<EventSlot[]> {
  const days = groupInOrder(found, ({ slot }) =>
    Math.floor(slot.start.instant / millisecondsInDay),
  );

  for (const day of days) yield* groupInOrder(day, ({ slot }) => slot.start.instant);
}

function groupInOrder(found: EventSlot[], keyOf: (each: EventSlot) => number): EventSlot[][] {
  return [...Map.groupBy(found, keyOf)].sort(([a], [b]) => a - b).map(([, group]) => group);
}

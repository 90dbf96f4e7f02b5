import { limits } from '@parish/contract';
import { giveWay } from '../../../give-way';
import { Refusal } from '../../../refusal';
import { expandSchedule, type OccurrenceChange, type Slot } from './schedule';
import type { Span } from './span';
import type { StoredEvent } from './stored-event';

export interface ScheduledEvent extends StoredEvent {
  changes: OccurrenceChange[];
}

export interface EventSlot {
  event: ScheduledEvent;
  slot: Slot;
}

// More than an ordinary parish's month has, so that it never waits its turn among long work.
const stepsAtOnce = 500;

/** Each event's slots within its span, in no set order. */
export async function expandEvents(
  events: ScheduledEvent[],
  spanOf: (event: ScheduledEvent) => Span,
  most: number = limits.occurrencesAtOnce,
): Promise<EventSlot[]> {
  const found: EventSlot[] = [];
  let steps = 0;

  for (const event of events) {
    const slots = expandSchedule(event, spanOf(event));
    for (const slot of slots) found.push({ event, slot });

    if (found.length > most) {
      throw new Refusal('too_large', 'These dates hold too many occurrences. Ask for fewer days');
    }

    steps += 1 + slots.length;
    if (steps >= stepsAtOnce) {
      steps = 0;
      await giveWay();
    }
  }
  return found;
}

/** Groups of those that start together, soonest first. */
export function groupByStart(found: EventSlot[]): EventSlot[][] {
  const byInstant = Map.groupBy(found, ({ slot }) => slot.start.instant);

  return [...byInstant].sort(([a], [b]) => a - b).map(([, atOneTime]) => atOneTime);
}

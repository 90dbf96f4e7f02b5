import { randomUUID } from 'node:crypto';
import { guessOccasion } from '@parish/contract';
import type { StoredEvent } from '../events/stored-event';
import { eventOfTimes, usualTitles } from './event-of-times';
import { groupTimes, type TimeGroup } from './rows';
import type { StoredSchedule } from './stored-schedule';
import { areIdentical, firstDateOf, type Time } from './time';

export interface WrittenEvent {
  event: StoredEvent;
  times: TimeGroup;
  /** The event that held these times until now. */
  before?: StoredEvent;
}

/** The fewest changes to a parish's events after which it has just these times. */
export function planEvents(stored: StoredSchedule, times: Time[]) {
  const timesBefore = Map.groupBy(stored.times, ({ eventId }) => eventId);
  const timesAfter = Map.groupBy(times, ({ eventId }) => eventId);

  const newTimes = times.filter(({ eventId }) => !timesBefore.has(eventId));
  const written: WrittenEvent[] = groupTimes(newTimes).map((group) => ({
    event: newEvent(stored, group),
    times: group,
  }));
  const deletedIds: string[] = [];

  for (const before of stored.events) {
    const had = timesBefore.get(before.id);
    const has = timesAfter.get(before.id);

    if (had && !has) deletedIds.push(before.id);
    if (had && has && !areIdentical(had, has)) {
      written.push(...rewritten(before, has, runsFrom(before, had, stored.today)));
    }
  }

  return { written, deletedIds };
}

function newEvent({ parishId, timezone, today }: StoredSchedule, group: TimeGroup): StoredEvent {
  const event = eventOfTimes(group, today);

  return {
    ...event,
    id: randomUUID(),
    parishId,
    timezone,
    title: usualTitles[group[0].category],
    // A directory lists a funeral as a Mass on one date, with a note.
    occasion: event.rrule === null && guessOccasion(event.notes ?? ''),
    allDay: false,
    perpetual: false,
    firstEventId: null,
    version: 1,
  };
}

/** An event that only waits for its next date already runs. One set to begin later does not. */
function runsFrom({ localStart }: StoredEvent, times: Time[], today: string): string {
  const firstDate = localStart.slice(0, 10);
  const beginsLater = times.some((time) => firstDateOf(time, today) < firstDate);

  return firstDate < today || beginsLater ? firstDate : today;
}

/** Days that no longer agree, as when Wednesday's Mass turns Spanish, become events of their own. */
function rewritten(before: StoredEvent, times: Time[], from: string): WrittenEvent[] {
  return groupTimes(times).map((group, index) => {
    const fields = eventOfTimes(group, from);
    const identity = index === 0 ? {} : { id: randomUUID(), firstEventId: null };

    return {
      event: { ...before, ...fields, ...identity, version: before.version + 1 },
      times: group,
      before,
    };
  });
}

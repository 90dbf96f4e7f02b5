import { addMinutes, minutesBetween, type StaffOccurrence } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { listOccurrences } from './list-occurrences';
import { givesStart } from './recurrence';
import { ruleFrom } from './split-rule';
import { findEvent, toStaffEvent, type StoredEvent } from './stored-event';

export async function getOccurrence(
  context: Context,
  id: string,
  originalStart: string,
): Promise<StaffOccurrence> {
  const event = await findEvent(context.db, id);
  const change = await context.db
    .selectFrom('occurrenceChanges')
    .select('movedStart')
    .where('eventId', '=', id)
    .where('originalStart', '=', originalStart)
    .executeTakeFirst();

  const date = (change?.movedStart ?? originalStart).slice(0, 10);
  const day = await listOccurrences(context, { parishIds: [event.parishId], from: date, to: date });
  const occurrence = day.find(
    (each) => each.eventId === id && each.originalStart === originalStart,
  );
  if (!occurrence) throw noOccurrenceAt(originalStart);

  return {
    event: toStaffEvent(event),
    occurrence,
    following: {
      start: originalStart,
      end: usualEndOf(event, originalStart),
      rrule: ruleFrom(event, originalStart),
    },
  };
}

export function checkIsOccurrence(event: StoredEvent, originalStart: string): void {
  if (!givesStart(event, originalStart)) throw noOccurrenceAt(originalStart);
}

export function usualEndOf({ localStart, localEnd }: StoredEvent, originalStart: string): string {
  return addMinutes(originalStart, minutesBetween(localStart, localEnd));
}

function noOccurrenceAt(originalStart: string) {
  return new Refusal('no_such_occurrence', `This event has no occurrence at ${originalStart}`);
}

import { addMinutes, minutesBetween, type StaffEvent } from '@parish/contract';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';

export type StoredEvent = Awaited<ReturnType<typeof findEvent>>;

export function selectEvents(db: Database) {
  return db
    .selectFrom('events')
    .innerJoin('parishes', 'parishes.id', 'parishId')
    .select(['events.id', 'parishId', 'title', 'category', 'location', 'notes', 'language'])
    .select([
      'occasion',
      'churchId',
      'allDay',
      'localStart',
      'localEnd',
      'rrule',
      'season',
      'perpetual',
      'firstEventId',
      'timezone',
      'events.version',
    ]);
}

export function findEvent(db: Database, id: string) {
  return selectEvents(db)
    .where('events.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No event has this id'));
}

export function usualEndOf({ localStart, localEnd }: StoredEvent, originalStart: string): string {
  return addMinutes(originalStart, minutesBetween(localStart, localEnd));
}

export function toStaffEvent(event: StoredEvent): StaffEvent {
  return {
    id: event.id,
    parishId: event.parishId,
    title: event.title,
    category: event.category,
    occasion: event.occasion,
    start: event.localStart,
    end: event.localEnd,
    allDay: event.allDay,
    rrule: event.rrule,
    season: event.season,
    churchId: event.churchId,
    location: event.location,
    notes: event.notes,
    language: event.language,
    version: event.version,
  };
}

// "This and following" splits a series into pieces: events that follow one another in time. To
// staff they are still one thing.
import type { StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { withSeriesEnd } from './piece-ends';
import { findEvent, selectEvents, type StoredEvent, toStaffEvent } from './stored-event';

/** A series' pieces before and after an edit, each earliest first. */
export interface Rewrite {
  before: StoredEvent[];
  after: StoredEvent[];
}

export function seriesIdOf({ id, firstEventId }: Pick<StoredEvent, 'id' | 'firstEventId'>): string {
  return firstEventId ?? id;
}

/** The pieces of an event's series, earliest first. An event that happens once stands alone. */
export async function loadPieces(db: Database, event: StoredEvent): Promise<StoredEvent[]> {
  if (event.rrule === null) return [event];

  return selectEvents(db)
    .where('parishId', '=', event.parishId)
    .where('rrule', 'is not', null)
    .where(({ fn }) => fn.coalesce('firstEventId', 'events.id'), '=', seriesIdOf(event))
    .orderBy('localStart')
    .execute();
}

export async function getEvent({ db }: Context, id: string): Promise<StaffEvent> {
  const event = await findEvent(db, id);

  return toStaffSeries(event, await loadPieces(db, event));
}

/** A series as it is seen from one of its pieces. */
export function toStaffSeries(piece: StoredEvent, pieces: StoredEvent[]): StaffEvent {
  const event = toStaffEvent(withSeriesEnd(piece, pieces));

  return pieces.length > 1 ? { ...event, pieces: pieces.map(toStaffEvent) } : event;
}

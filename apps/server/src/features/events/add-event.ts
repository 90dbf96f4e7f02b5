import type { EventCategory } from '@parish/contract';
import type { Context } from '../../context';

export interface NewEvent {
  title: string;
  category: EventCategory;
  /** The first occurrence on the parish's wall clock, like `2027-03-14T08:00`. */
  start: string;
  end: string;
  /** An iCalendar rule, like `FREQ=WEEKLY;BYDAY=SU`. */
  rrule?: string;
  location?: string;
  notes?: string;
  language?: string;
}

export function addEvent({ db, clock }: Context, parishId: string, event: NewEvent) {
  const { start, end, ...details } = event;

  return db
    .insertInto('events')
    .values({ ...details, parishId, localStart: start, localEnd: end, updatedAt: clock.now() })
    .returning(['id', 'parishId', 'title'])
    .executeTakeFirstOrThrow();
}

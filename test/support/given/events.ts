import type { Context } from '@parish/server/context';
import { addEvent, type NewEvent } from '@parish/server/features/events/add-event';
import { changeOccurrence } from '@parish/server/features/events/change-occurrence';
import { toWallMinute, toWallTime } from '@parish/server/features/events/wall-time';

export function eventBuilders(context: Context) {
  return {
    /** A Mass of one hour that happens once, unless the fields say otherwise. */
    event: (parish: { id: string }, fields: Partial<NewEvent> = {}) => {
      const start = fields.start ?? '2027-01-10T09:00';

      return addEvent(context, parish.id, {
        title: 'Mass',
        category: 'mass',
        start,
        end: anHourAfter(start),
        ...fields,
      });
    },

    cancelledOccurrence: (event: { id: string }, originalStart: string) =>
      changeOccurrence(context, event.id, originalStart, { cancelled: true }),

    movedOccurrence: (event: { id: string }, originalStart: string, start: string) =>
      changeOccurrence(context, event.id, originalStart, { start, end: anHourAfter(start) }),
  };
}

function anHourAfter(wallTime: string): string {
  return toWallTime(toWallMinute(wallTime) + 60);
}

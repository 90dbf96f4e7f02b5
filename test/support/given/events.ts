import { addMinutes, type ChurchDetails, type NewEvent } from '@parish/contract';
import type { Context } from '@parish/server/context';
import { addChurch } from '@parish/server/features/parishes/churches/churches';
import { addEvent } from '@parish/server/features/schedule/events/add-event';
import { changeOccurrence } from '@parish/server/features/schedule/events/change-occurrence';
import { confirmDay } from '@parish/server/features/schedule/special-days/save-sheet';
import { noAuthor } from '@parish/stand-ins/server/no-author';

export function eventBuilders(context: Context) {
  return {
    /** A Mass of one hour that happens once, unless the fields say otherwise. */
    event: (parish: { id: string }, fields: Partial<NewEvent> = {}) => {
      const start = fields.start ?? '2027-01-10T09:00';

      return addEvent(context, noAuthor, parish.id, {
        title: 'Mass',
        category: 'mass',
        start,
        end: anHourAfter(start),
        ...fields,
      });
    },

    church: (parish: { id: string }, fields: Partial<ChurchDetails> = {}) =>
      addChurch(context, noAuthor, parish.id, {
        name: 'St. Isidore',
        street: '4 Furrow Road',
        city: 'Chatham',
        region: 'IL',
        postalCode: '62629',
        lat: 39.68,
        lng: -89.7,
        ...fields,
      }),

    /** As if its regular times had come from a calendar file, which confirms nothing. */
    unconfirmedTimes: async (parish: { id: string }) => {
      await context.db
        .updateTable('parishes')
        .set({ timesConfirmedAt: null })
        .where('id', '=', parish.id)
        .execute();
    },

    /** Saves the date's sheet with its times as they stand, and its liturgy as suggested. */
    savedDay: (parish: { id: string }, date: string) =>
      confirmDay(context, noAuthor, parish.id, date),

    cancelledOccurrence: (event: { id: string }, originalStart: string) =>
      changeOccurrence(context, noAuthor, event.id, originalStart, { cancelled: true }),

    movedOccurrence: (event: { id: string }, originalStart: string, start: string) =>
      changeOccurrence(context, noAuthor, event.id, originalStart, {
        start,
        end: anHourAfter(start),
      }),
  };
}

function anHourAfter(wallTime: string): string {
  return addMinutes(wallTime, 60);
}

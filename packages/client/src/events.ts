import {
  AffectedDates,
  CancelledDay,
  CurrentDate,
  Done,
  NextStarts,
  Occurrences,
  StaffEvent,
  StaffEvents,
  StaffOccurrence,
  type CurrentDateQuery,
  type EditPreview,
  type EventEdit,
  type FollowingEdit,
  type NewEvent,
  type NextStartsQuery,
  type OccurrenceEdit,
  type OccurrencesQuery,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

const occurrencePath = (id: string, originalStart: string) =>
  path`/v1/events/${id}/occurrences/${originalStart}`;

const dayPath = (parishId: string, date: string) =>
  path`/v1/parishes/${parishId}/cancelled-days/${date}`;

export function eventRequests(send: Send) {
  return {
    listOccurrences: ({ parishIds, from, to }: OccurrencesQuery) =>
      send('/v1/events', Occurrences, {
        searchParams: { parishIds: parishIds.join(','), from, to },
      }),

    getCurrentDate: (parishId: string, searchParams: CurrentDateQuery) =>
      send(path`/v1/parishes/${parishId}/current-date`, CurrentDate, { searchParams }),

    listSeries: (parishId: string) => send(path`/v1/parishes/${parishId}/series`, StaffEvents),

    previewStarts: (parishId: string, searchParams: NextStartsQuery) =>
      send(path`/v1/parishes/${parishId}/next-starts`, NextStarts, { searchParams }),

    createEvent: (parishId: string, json: NewEvent) =>
      send(path`/v1/parishes/${parishId}/events`, StaffEvent, { method: 'post', json }),

    getEvent: (id: string) => send(path`/v1/events/${id}`, StaffEvent),

    editEvent: (id: string, json: EventEdit) =>
      send(path`/v1/events/${id}`, StaffEvent, { method: 'patch', json }),

    listAffectedDates: (id: string, json: EditPreview) =>
      send(path`/v1/events/${id}/affected-dates`, AffectedDates, { method: 'post', json }),

    deleteEvent: (id: string, version: number) =>
      send(path`/v1/events/${id}`, Done, { method: 'delete', searchParams: { version } }),

    getOccurrence: (id: string, originalStart: string) =>
      send(occurrencePath(id, originalStart), StaffOccurrence),

    editOccurrence: (id: string, originalStart: string, json: OccurrenceEdit) =>
      send(occurrencePath(id, originalStart), StaffOccurrence, { method: 'put', json }),

    editFollowing: (id: string, originalStart: string, json: FollowingEdit) =>
      send(`${occurrencePath(id, originalStart)}/following`, StaffEvent, { method: 'post', json }),

    deleteFollowing: (id: string, originalStart: string, version: number) =>
      send(`${occurrencePath(id, originalStart)}/following`, Done, {
        method: 'delete',
        searchParams: { version },
      }),

    getCancelledDay: (parishId: string, date: string) =>
      send(dayPath(parishId, date), CancelledDay),

    cancelDay: (parishId: string, date: string) =>
      send(dayPath(parishId, date), CancelledDay, { method: 'put' }),

    restoreDay: (parishId: string, date: string) =>
      send(dayPath(parishId, date), CancelledDay, { method: 'delete' }),
  };
}

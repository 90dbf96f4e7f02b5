import { Done, type IntentionEdit, Occurrence, Occurrences } from '@parish/contract';
import { type FreeMassesQuery, Intentions, IntentionWeek } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function intentionRequests(send: Send) {
  return {
    saveIntention: (eventId: string, originalStart: string, json: IntentionEdit) =>
      send(path`/v1/events/${eventId}/occurrences/${originalStart}/intention`, Occurrence, {
        method: 'put',
        json,
      }),

    getIntentionWeek: (parishId: string, firstDate: string) =>
      send(path`/v1/parishes/${parishId}/intention-weeks/${firstDate}`, IntentionWeek),

    findIntentions: (parishId: string, q: string) =>
      send(path`/v1/parishes/${parishId}/intentions`, Intentions, { searchParams: { q } }),

    listFreeMasses: (parishId: string, searchParams: FreeMassesQuery = {}) =>
      send(path`/v1/parishes/${parishId}/free-masses`, Occurrences, { searchParams }),

    removeIntention: (parishId: string, id: string) =>
      send(path`/v1/parishes/${parishId}/intentions/${id}`, Done, { method: 'delete' }),
  };
}

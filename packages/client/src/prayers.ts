import {
  Done,
  EditablePrayer,
  EditablePrayers,
  PrayerChanges,
  Prayers,
  StarredPrayers,
  type NewPrayer,
  type PrayerEdit,
  type PrayerParams,
  type PrayersQuery,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function prayerRequests(send: Send) {
  return {
    listPrayers: (searchParams: PrayersQuery = {}) =>
      send('/v1/prayers', Prayers, { searchParams }),

    getPrayerChanges: (searchParams: PrayersQuery = {}) =>
      send('/v1/prayers/changes', PrayerChanges, { searchParams }),

    listStarredPrayers: () => send('/v1/me/starred-prayers', StarredPrayers),

    starPrayer: (id: string) => send(path`/v1/me/starred-prayers/${id}`, Done, { method: 'put' }),

    unstarPrayer: (id: string) =>
      send(path`/v1/me/starred-prayers/${id}`, Done, { method: 'delete' }),

    listEditablePrayers: (searchParams: PrayersQuery = {}) =>
      send('/v1/publisher/prayers', EditablePrayers, { searchParams }),

    addPrayer: (json: NewPrayer) =>
      send('/v1/publisher/prayers', EditablePrayer, { method: 'post', json }),

    editPrayer: ({ id, language }: PrayerParams, json: PrayerEdit) =>
      send(path`/v1/publisher/prayers/${id}/${language}`, EditablePrayer, { method: 'put', json }),

    removePrayer: ({ id, language }: PrayerParams) =>
      send(path`/v1/publisher/prayers/${id}/${language}`, Done, { method: 'delete' }),
  };
}

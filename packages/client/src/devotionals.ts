import {
  Devotional,
  Done,
  EditableDevotional,
  EditableDevotionals,
  type DevotionalEdit,
  type DevotionalsQuery,
  type LiturgyQuery,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function devotionalRequests(send: Send) {
  return {
    getDevotional: (date: string, searchParams: LiturgyQuery = {}) =>
      send(path`/v1/devotionals/${date}`, Devotional, { searchParams }),

    listDevotionals: (searchParams: DevotionalsQuery) =>
      send('/v1/publisher/devotionals', EditableDevotionals, { searchParams }),

    getDevotionalStartingPoint: (date: string, searchParams: LiturgyQuery = {}) =>
      send(path`/v1/publisher/devotionals/${date}/starting-point`, Devotional, { searchParams }),

    saveDevotional: (date: string, json: DevotionalEdit) =>
      send(path`/v1/publisher/devotionals/${date}`, EditableDevotional, { method: 'put', json }),

    deleteDevotional: (date: string) =>
      send(path`/v1/publisher/devotionals/${date}`, Done, { method: 'delete' }),
  };
}

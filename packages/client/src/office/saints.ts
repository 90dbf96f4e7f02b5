import {
  EditableSaint,
  SaintList,
  type SaintEdit,
  type SaintListQuery,
} from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function saintRequests(send: Send) {
  return {
    listSaints: (searchParams: Partial<SaintListQuery> = {}) =>
      send('/v1/publisher/saints', SaintList, { searchParams }),

    getSaint: (id: string) => send(path`/v1/publisher/saints/${id}`, EditableSaint),

    correctSaint: (id: string, json: SaintEdit) =>
      send(path`/v1/publisher/saints/${id}`, EditableSaint, { method: 'put', json }),
  };
}

import { Done, SentMessage } from '@parish/contract';
import {
  AllowanceUse,
  Missed,
  OutgoingList,
  type Allowance,
  type MissedQuery,
  type PageQuery,
} from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function messageReportRequests(send: Send) {
  return {
    listMissed: (parishId: string, messageId: string, searchParams: Partial<MissedQuery> = {}) =>
      send(path`/v1/parishes/${parishId}/messages/${messageId}/missed`, Missed, { searchParams }),

    sendToMissed: (parishId: string, messageId: string) =>
      send(path`/v1/parishes/${parishId}/messages/${messageId}/send-to-missed`, SentMessage, {
        method: 'post',
      }),

    getAllowance: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/allowance`, AllowanceUse),

    setAllowance: (parishId: string, json: Allowance) =>
      send(path`/v1/parishes/${parishId}/allowance`, AllowanceUse, { method: 'put', json }),

    listOutgoing: (searchParams: Partial<PageQuery> = {}) =>
      send('/v1/publisher/messages', OutgoingList, { searchParams }),

    stopOutgoing: (id: string) =>
      send(path`/v1/publisher/messages/${id}/stop`, Done, { method: 'post' }),
  };
}

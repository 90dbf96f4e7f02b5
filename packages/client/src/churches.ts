import { Church, Done, type ChurchDetails } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function churchRequests(send: Send) {
  return {
    addChurch: (parishId: string, json: ChurchDetails) =>
      send(path`/v1/parishes/${parishId}/churches`, Church, { method: 'post', json }),

    editChurch: (id: string, json: ChurchDetails) =>
      send(path`/v1/churches/${id}`, Church, { method: 'put', json }),

    removeChurch: (id: string) => send(path`/v1/churches/${id}`, Done, { method: 'delete' }),
  };
}

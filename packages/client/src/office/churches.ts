import { Done } from '@parish/contract';
import { StaffChurch, type ChurchEdit, type NewChurch } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function churchRequests(send: Send) {
  return {
    addChurch: (parishId: string, json: NewChurch) =>
      send(path`/v1/parishes/${parishId}/churches`, StaffChurch, { method: 'post', json }),

    editChurch: (id: string, json: ChurchEdit) =>
      send(path`/v1/churches/${id}`, StaffChurch, { method: 'put', json }),

    removeChurch: (id: string) => send(path`/v1/churches/${id}`, Done, { method: 'delete' }),
  };
}

import { StaffParish, type ParishEdit } from '@parish/contract/office';
import { z } from 'zod';
import { path } from '../path';
import type { Send } from '../send';

export function parishDetailRequests(send: Send) {
  return {
    getParishDetails: (id: string) => send(path`/v1/parishes/${id}/details`, StaffParish),

    editParish: (id: string, json: ParishEdit) =>
      send(path`/v1/parishes/${id}/details`, StaffParish, { method: 'put', json }),

    /** A ZIP file. Years of pictures take as long as they take. */
    exportParish: (id: string) =>
      send(path`/v1/parishes/${id}/export`, z.instanceof(Blob), {
        readAs: 'blob',
        timeout: false,
        totalTimeout: false,
      }),
  };
}

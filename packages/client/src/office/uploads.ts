import { Done } from '@parish/contract';
import { Uploads } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function uploadRequests(send: Send) {
  return {
    listUploads: (parishId: string, cursor?: string) =>
      send(path`/v1/parishes/${parishId}/images`, Uploads, { searchParams: { cursor } }),

    takeDownPicture: (parishId: string, imageId: string) =>
      send(path`/v1/parishes/${parishId}/images/${imageId}`, Done, { method: 'delete' }),
  };
}

import { ShortAddress } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function shortAddressRequests(send: Send) {
  return {
    getShortAddress: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/short-address`, ShortAddress),

    changeShortAddress: (parishId: string, shortName: string) =>
      send(path`/v1/parishes/${parishId}/short-address`, ShortAddress, {
        method: 'put',
        json: { shortName },
      }),
  };
}

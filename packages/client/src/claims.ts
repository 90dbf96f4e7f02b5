import { Claim, Claims, type NewClaim } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function claimRequests(send: Send) {
  return {
    claimParish: (parishId: string, json: NewClaim) =>
      send(path`/v1/parishes/${parishId}/claims`, Claim, { method: 'post', json }),

    listOwnClaims: () => send('/v1/me/claims', Claims),
  };
}

import { Claim, Claims, IdParams, NewClaim } from '@parish/contract';
import type { Context } from '../../context';
import { callerOf } from '../../http/access';
import type { Api } from '../../http/api';
import { claimParish, listOwnClaims } from './own-claims';

export function claimRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/parishes/:id/claims',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Say that I work at a parish, or correct my waiting claim',
        params: IdParams,
        body: NewClaim,
        response: { 200: Claim },
      },
    },
    (request) => claimParish(context, callerOf(request), request.params.id, request.body),
  );

  api.get(
    '/v1/me/claims',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'My latest claim to each parish', response: { 200: Claims } },
    },
    async (request) => ({ claims: await listOwnClaims(context, callerOf(request).userId) }),
  );
}

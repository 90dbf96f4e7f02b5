import { Claim, Claims, IdParams, NewClaim } from '@parish/contract';
import { PageQuery, WaitingClaims } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { decideClaim } from './decide-claim';
import { claimParish, listOwnClaims } from './own-claims';
import { listWaitingClaims } from './waiting-claims';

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

  api.get(
    '/v1/publisher/claims',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'The claims that wait for an answer',
        querystring: PageQuery,
        response: { 200: WaitingClaims },
      },
    },
    ({ query }) => listWaitingClaims(context, query),
  );

  api.post(
    '/v1/claims/:id/approve',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Make the claimant an admin, and tell them',
        params: IdParams,
        response: { 200: Claim },
      },
    },
    (request) => decideClaim(context, callerOf(request), request.params.id, 'approved'),
  );

  api.post(
    '/v1/claims/:id/decline',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Decline a claim, and tell the claimant',
        params: IdParams,
        response: { 200: Claim },
      },
    },
    (request) => decideClaim(context, callerOf(request), request.params.id, 'declined'),
  );
}

import { Done, IdParams, Parish } from '@parish/contract';
import {
  Distinction,
  Duplicates,
  Merge,
  PageQuery,
  PairParams,
  TwinQuery,
  Twins,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { setDistinct } from './distinct';
import { findTwins } from './find-twins';
import { listDuplicates } from './list-duplicates';
import { mergeParish } from './merge-parish';

export function duplicateRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/publisher/duplicates',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Pairs of parishes that may be one church, likeliest first',
        querystring: PageQuery,
        response: { 200: Duplicates },
      },
    },
    (request) => request.inLane('reports', () => listDuplicates(context, request.query)),
  );

  api.get(
    '/v1/publisher/twins',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Parishes that one about to be added may be',
        querystring: TwinQuery,
        response: { 200: Twins },
      },
    },
    async ({ query }) => ({ parishes: await findTwins(context, query) }),
  );

  api.post(
    '/v1/publisher/parishes/:id/merge',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Merge a duplicate into the parish that is kept, and reply with that one',
        params: IdParams,
        body: Merge,
        response: { 200: Parish },
      },
    },
    (request) => mergeParish(context, callerOf(request), request.params.id, request.body.keptId),
  );

  api.put(
    '/v1/publisher/parishes/:id/distinct/:otherId',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Say that two parishes are not the same, or take that back',
        params: PairParams,
        body: Distinction,
        response: { 200: Done },
      },
    },
    async ({ params, body }) => {
      await setDistinct(context, params.id, params.otherId, body.distinct);
      return {};
    },
  );
}

import { AllowanceProblems, IdParams, ReachQuery } from '@parish/contract';
import { Allowance, AllowanceUse } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { getAllowanceUse, setAllowance } from './allowances';
import { listAllowanceProblems } from './check-allowances';

export function allowanceRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/allowance',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'How many people a parish may email and texts it may send, and how many it has',
        params: IdParams,
        response: { 200: AllowanceUse },
      },
    },
    (request) => getAllowanceUse(context, request.params.id),
  );

  api.put(
    '/v1/parishes/:id/allowance',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "Set a parish's allowance",
        params: IdParams,
        body: Allowance,
        response: { 200: AllowanceUse },
      },
    },
    (request) => setAllowance(context, callerOf(request), request.params.id, request.body),
  );

  api.get(
    '/v1/parishes/:id/allowance/problems',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'What the allowances would do to a message to these audiences',
        params: IdParams,
        querystring: ReachQuery,
        response: { 200: AllowanceProblems },
      },
    },
    async (request) => {
      const { params, query } = request;

      return {
        problems: await listAllowanceProblems(context, callerOf(request), params.id, query),
      };
    },
  );
}

import {
  Done,
  Id,
  IdParams,
  IntentionEdit,
  IntentionMoves,
  limits,
  Occurrence,
  OccurrenceParams,
  Occurrences,
  WaitingIntentions,
} from '@parish/contract';
import {
  FreeMassesQuery,
  Intentions,
  IntentionSearch,
  IntentionWeek,
  IntentionWeekParams,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { listFreeMasses } from './free-masses';
import { findIntentions, getIntentionWeek } from './read-intentions';
import { saveIntention } from './save-intention';
import { listWaitingIntentions, moveIntentions, removeIntention } from './waiting-intentions';

export function intentionRoutes(api: Api, context: Context): void {
  api.put(
    '/v1/events/:id/occurrences/:originalStart/intention',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'Write or clear the intention of one Mass',
        params: OccurrenceParams,
        body: IntentionEdit,
        response: { 200: Occurrence },
      },
    },
    (request) => {
      const { id, originalStart } = request.params;

      return saveIntention(context, callerOf(request), id, originalStart, request.body);
    },
  );

  api.get(
    '/v1/parishes/:id/intention-weeks/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'The Masses of seven days from a date, with their intentions',
        params: IntentionWeekParams,
        response: { 200: IntentionWeek },
      },
    },
    ({ params }) => getIntentionWeek(context, params.id, params.date),
  );

  api.get(
    '/v1/parishes/:id/intentions',
    {
      config: { access: 'staff' },
      schema: {
        summary: `The latest ${limits.listedIntentions} intentions that have these words`,
        params: IdParams,
        querystring: IntentionSearch,
        response: { 200: Intentions },
      },
    },
    async ({ params, query }) => ({
      intentions: await findIntentions(context, params.id, query.q),
    }),
  );

  api.get(
    '/v1/parishes/:id/free-masses',
    {
      config: { access: 'staff' },
      schema: {
        summary: `The next ${limits.listedFreeMasses} Masses that can take an intention`,
        params: IdParams,
        querystring: FreeMassesQuery,
        response: { 200: Occurrences },
      },
    },
    (request) =>
      request.inLane('reports', async () => ({
        occurrences: await listFreeMasses(context, request.params.id, request.query),
      })),
  );

  waitingIntentionRoutes(api, context);
}

function waitingIntentionRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/waiting-intentions',
    {
      config: { access: 'staff' },
      schema: {
        summary: `The first ${limits.listedIntentions} intentions whose Mass was cancelled or deleted`,
        params: IdParams,
        response: { 200: WaitingIntentions },
      },
    },
    async ({ params }) => ({ intentions: await listWaitingIntentions(context, params.id) }),
  );

  api.post(
    '/v1/parishes/:id/waiting-intentions/moves',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Give waiting intentions to free Masses',
        params: IdParams,
        body: IntentionMoves,
        response: { 200: Done },
      },
    },
    async (request) => {
      await moveIntentions(context, callerOf(request), request.params.id, request.body.moves);
      return {};
    },
  );

  api.delete(
    '/v1/parishes/:id/intentions/:intentionId',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Remove an intention whose Mass was cancelled or deleted',
        params: IdParams.extend({ intentionId: Id }),
        response: { 200: Done },
      },
    },
    async (request) => {
      const { id, intentionId } = request.params;

      await removeIntention(context, callerOf(request), id, intentionId);
      return {};
    },
  );
}

import {
  CurrentDate,
  CurrentDateQuery,
  Done,
  FollowingEdit,
  IdParams,
  OccurrenceEdit,
  OccurrenceParams,
  StaffEvent,
  StaffOccurrence,
  VersionQuery,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { loadParishVersions } from '../../parishes/details/versions';
import { changeOccurrence } from './change-occurrence';
import { findCurrentDate } from './current-date';
import { deleteFollowing, editFollowing } from './edit-following';
import { getOccurrence } from './get-occurrence';

export function occurrenceRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/current-date',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'The date to which one date of an event was moved, or else that same date',
        params: IdParams,
        querystring: CurrentDateQuery,
        response: { 200: CurrentDate },
      },
    },
    async ({ params: { id }, query }, reply) =>
      reply.sendCached({
        key: [id, query, await loadParishVersions(context.db, [id])],
        load: () => findCurrentDate(context, id, query),
      }),
  );

  api.get(
    '/v1/events/:id/occurrences/:originalStart',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'One occurrence, with the event behind it',
        params: OccurrenceParams,
        response: { 200: StaffOccurrence },
      },
    },
    ({ params }) => getOccurrence(context, params.id, params.originalStart),
  );

  api.put(
    '/v1/events/:id/occurrences/:originalStart',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'Cancel, restore, move or change one occurrence',
        params: OccurrenceParams,
        body: OccurrenceEdit,
        response: { 200: StaffOccurrence },
      },
    },
    (request) =>
      changeOccurrence(
        context,
        callerOf(request),
        request.params.id,
        request.params.originalStart,
        request.body,
      ),
  );

  api.post(
    '/v1/events/:id/occurrences/:originalStart/following',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'Change this occurrence and those after it, which become a new series',
        params: OccurrenceParams,
        body: FollowingEdit,
        response: { 200: StaffEvent },
      },
    },
    (request) =>
      editFollowing(
        context,
        callerOf(request),
        request.params.id,
        request.params.originalStart,
        request.body,
      ),
  );

  api.delete(
    '/v1/events/:id/occurrences/:originalStart/following',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'End a series before this occurrence',
        params: OccurrenceParams,
        querystring: VersionQuery,
        response: { 200: Done },
      },
    },
    async (request) => {
      await deleteFollowing(
        context,
        callerOf(request),
        request.params.id,
        request.params.originalStart,
        request.query.version,
      );
      return {};
    },
  );
}

import {
  AffectedDates,
  Done,
  EditPreview,
  EventEdit,
  IdParams,
  limits,
  NewEvent,
  NextStarts,
  NextStartsQuery,
  StaffEvent,
  StaffEvents,
  VersionQuery,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { listAffectedDates } from '../events/affected-dates';
import { listSeries, previewStarts } from '../events/coming-dates';
import { deleteEvent } from '../events/edit-event';
import { getEvent } from '../events/pieces';
import { addTypedEvent, editTypedEvent } from './typed-event';

export function seriesRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/series',
    {
      config: { access: 'staff' },
      schema: {
        summary: `A parish's repeating events that have dates to come, up to ${limits.listedSeries}`,
        params: IdParams,
        response: { 200: StaffEvents },
      },
    },
    async (request) => ({
      events: await request.inLane('reports', () => listSeries(context, request.params.id)),
    }),
  );

  api.get(
    '/v1/parishes/:id/next-starts',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'The next few starts that a rule would give',
        params: IdParams,
        querystring: NextStartsQuery,
        response: { 200: NextStarts },
      },
    },
    async ({ params, query }) => ({ starts: await previewStarts(context, params.id, query) }),
  );

  api.post(
    '/v1/parishes/:id/events',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Create an event',
        params: IdParams,
        body: NewEvent,
        response: { 200: StaffEvent },
      },
    },
    (request) => addTypedEvent(context, callerOf(request), request.params.id, request.body),
  );

  api.get(
    '/v1/events/:id',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'An event as staff entered it',
        params: IdParams,
        response: { 200: StaffEvent },
      },
    },
    ({ params }) => getEvent(context, params.id),
  );

  api.patch(
    '/v1/events/:id',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'Change an event on all its dates',
        params: IdParams,
        body: EventEdit,
        response: { 200: StaffEvent },
      },
    },
    (request) => editTypedEvent(context, callerOf(request), request.params.id, request.body),
  );

  api.post(
    '/v1/events/:id/affected-dates',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: `The changed dates that an edit would take a series off, up to ${limits.affectedDates}. It saves nothing`,
        params: IdParams,
        body: EditPreview,
        response: { 200: AffectedDates },
      },
    },
    async ({ params, body }) => ({ dates: await listAffectedDates(context, params.id, body) }),
  );

  api.delete(
    '/v1/events/:id',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'Delete an event with all its dates',
        params: IdParams,
        querystring: VersionQuery,
        response: { 200: Done },
      },
    },
    async (request) => {
      await deleteEvent(context, callerOf(request), request.params.id, request.query.version);
      return {};
    },
  );
}

import {
  Bulletin,
  BulletinEdit,
  Bulletins,
  Done,
  Id,
  IdParams,
  NewBulletin,
  PageQuery,
  Publishing,
} from '@parish/contract';
import { Uploads } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { createBulletin, deleteDraft, saveBulletin } from './edit-bulletins';
import { listUploads } from './list-uploads';
import { publishBulletin, withdrawBulletin } from './publish-bulletin';
import { getStaffBulletin, listBulletins } from './read-bulletins';
import { takeDownPicture } from './take-down-picture';

export function bulletinStaffRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/staff-bulletins',
    {
      config: { access: 'staff' },
      schema: {
        summary: "A parish's drafts, then its published editions",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: Bulletins },
      },
    },
    ({ params, query }) => listBulletins(context, params.id, { ...query, withDrafts: true }),
  );

  api.get(
    '/v1/parishes/:id/staff-bulletins/:bulletinId',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'An edition to edit, with the pages and blocks that readers are not shown',
        params: IdParams.extend({ bulletinId: Id }),
        response: { 200: Bulletin },
      },
    },
    ({ params }) => getStaffBulletin(context, params.id, params.bulletinId),
  );

  api.post(
    '/v1/parishes/:id/bulletins',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Create a draft',
        params: IdParams,
        body: NewBulletin.nullish().transform((fields) => fields ?? NewBulletin.parse({})),
        response: { 200: Bulletin },
      },
    },
    (request) => createBulletin(context, callerOf(request), request.params.id, request.body),
  );

  api.put(
    '/v1/bulletins/:id',
    {
      config: { access: 'staff', parishOf: 'bulletins' },
      schema: {
        summary: 'Save a draft, or correct a published edition',
        params: IdParams,
        body: BulletinEdit,
        response: { 200: Bulletin },
      },
    },
    (request) => saveBulletin(context, callerOf(request), request.params.id, request.body),
  );

  api.post(
    '/v1/bulletins/:id/publish',
    {
      config: { access: 'staff', parishOf: 'bulletins' },
      schema: {
        summary:
          'Publish an edition, now or at a set time. It is pushed once, and emailed once if asked.',
        params: IdParams,
        body: Publishing.nullish(),
        response: { 200: Bulletin },
      },
    },
    (request) => publishBulletin(context, callerOf(request), request.params.id, request.body ?? {}),
  );

  api.post(
    '/v1/bulletins/:id/withdraw',
    {
      config: { access: 'staff', parishOf: 'bulletins' },
      schema: {
        summary: 'Make a published or scheduled edition a plain draft',
        params: IdParams,
        response: { 200: Bulletin },
      },
    },
    (request) => withdrawBulletin(context, callerOf(request), request.params.id),
  );

  api.delete(
    '/v1/bulletins/:id',
    {
      config: { access: 'staff', parishOf: 'bulletins' },
      schema: { summary: 'Delete a draft', params: IdParams, response: { 200: Done } },
    },
    async (request) => {
      await deleteDraft(context, callerOf(request), request.params.id);
      return {};
    },
  );

  api.get(
    '/v1/parishes/:id/images',
    {
      config: { access: 'staff' },
      schema: {
        summary: "A parish's uploads, newest first",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: Uploads },
      },
    },
    ({ params, query }) => listUploads(context, params.id, query),
  );

  api.delete(
    '/v1/parishes/:id/images/:imageId',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Take an upload out of every edition and flyer, and delete it',
        params: IdParams.extend({ imageId: Id }),
        response: { 200: Done },
      },
    },
    async (request) => {
      await takeDownPicture(context, callerOf(request), request.params.id, request.params.imageId);
      return {};
    },
  );
}

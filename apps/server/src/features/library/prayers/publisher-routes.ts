import {
  Done,
  EditablePrayer,
  EditablePrayers,
  NewPrayer,
  PrayerEdit,
  PrayerParams,
  PrayersQuery,
} from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { addPrayer, editPrayer, removePrayer, restorePrayer } from './edit-prayers';
import { listPrayers, listRemovedPrayers } from './list-prayers';

export function prayerPublisherRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/publisher/prayers',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'The prayers as they stand now, with their versions, and those that were removed',
        querystring: PrayersQuery,
        response: { 200: EditablePrayers },
      },
    },
    async ({ query }) => ({
      prayers: await listPrayers(context, query.language),
      removed: await listRemovedPrayers(context, query.language),
    }),
  );

  api.post(
    '/v1/publisher/prayers',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Add a prayer, or a translation of one',
        body: NewPrayer,
        response: { 200: EditablePrayer },
      },
    },
    ({ body }) => addPrayer(context, body),
  );

  api.put(
    '/v1/publisher/prayers/:id/:language',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Edit a prayer in one language',
        params: PrayerParams,
        body: PrayerEdit,
        response: { 200: EditablePrayer },
      },
    },
    ({ params, body }) => editPrayer(context, params, body),
  );

  api.delete(
    '/v1/publisher/prayers/:id/:language',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Remove a prayer in one language',
        params: PrayerParams,
        response: { 200: Done },
      },
    },
    async ({ params }) => {
      await removePrayer(context, params);
      return {};
    },
  );

  api.post(
    '/v1/publisher/prayers/:id/:language/restore',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Bring back a removed prayer as it was, with its stars',
        params: PrayerParams,
        response: { 200: Done },
      },
    },
    async ({ params }) => {
      await restorePrayer(context, params);
      return {};
    },
  );
}

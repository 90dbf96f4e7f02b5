import {
  EditableSaint,
  SaintEdit,
  SaintList,
  SaintListQuery,
  SaintParams,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { correctSaint, getSaint, listSaints } from './correct-saints';

export function saintPublisherRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/publisher/saints',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'The saints and feasts that have a text, best match first and then soonest',
        querystring: SaintListQuery,
        response: { 200: SaintList },
      },
    },
    ({ query }) => listSaints(context, query),
  );

  api.get(
    '/v1/publisher/saints/:id',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "A saint's or feast's text as it stands now, and its original",
        params: SaintParams,
        response: { 200: EditableSaint },
      },
    },
    ({ params }) => getSaint(context, params.id),
  );

  api.put(
    '/v1/publisher/saints/:id',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "Correct a saint's or feast's text. Send the original words to restore them.",
        params: SaintParams,
        body: SaintEdit,
        response: { 200: EditableSaint },
      },
    },
    ({ params, body }) => correctSaint(context, params.id, body),
  );
}

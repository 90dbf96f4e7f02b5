import { DeletionOutcome, DeletionPreview, IdParams } from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { getDeletionOutcome } from './deletion-outcome';
import { previewDeletion } from './deletion-preview';

export function deletionRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/me/deletion-preview',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'The parishes that deleting my account would leave with no admin',
        response: { 200: DeletionPreview },
      },
    },
    (request) => previewDeletion(context, callerOf(request).userId),
  );

  // Open to anyone, since a deleted account has no session. Its id is random and names nobody.
  api.get(
    '/v1/deletions/:id',
    {
      config: { access: 'anyone' },
      schema: {
        summary:
          'Whether the account with this id is gone, for when the reply to deleting it was lost',
        params: IdParams,
        response: { 200: DeletionOutcome },
      },
    },
    ({ params }, reply) => {
      void reply.header('cache-control', 'no-store');
      return getDeletionOutcome(context, params.id);
    },
  );
}

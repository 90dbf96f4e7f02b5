import { IdParams } from '@parish/contract';
import { BulletinCopies, BulletinCopying } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { copyBulletin } from './copy-bulletin';

export function bulletinCopyRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/bulletins/:id/copies',
    {
      config: { access: 'staff', parishOf: 'bulletins' },
      schema: {
        summary: 'Copy an edition to other parishes on whose staff the caller is',
        params: IdParams,
        body: BulletinCopying,
        response: { 200: BulletinCopies },
      },
    },
    async (request) => ({
      copies: await copyBulletin(context, callerOf(request), request.params.id, request.body),
    }),
  );
}

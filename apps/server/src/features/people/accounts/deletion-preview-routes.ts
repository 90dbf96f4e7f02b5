import { DeletionPreview } from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { previewDeletion } from './deletion-preview';

export function deletionPreviewRoutes(api: Api, context: Context): void {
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
}

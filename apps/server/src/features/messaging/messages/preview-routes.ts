import { IdParams, MessagePreview, MessageToPreview } from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { previewMessage } from './preview-message';

export function messagePreviewRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/parishes/:id/message-preview',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'A message as each channel that is set up would send it',
        params: IdParams,
        body: MessageToPreview,
        response: { 200: MessagePreview },
      },
    },
    (request) => previewMessage(context, callerOf(request), request.params.id, request.body),
  );
}

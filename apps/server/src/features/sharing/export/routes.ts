import { IdParams } from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { sendStream } from '../../../http/slow-readers';
import { exportParish } from './export-parish';

export function exportRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/export',
    {
      config: { access: 'admin' },
      schema: {
        summary: "A ZIP file of the parish's content, pictures and imported contacts",
        params: IdParams,
      },
    },
    (request, reply) =>
      sendStream(reply, {
        lane: 'exports',
        type: 'application/zip',
        secondsToRead: 30 * 60,
        open: () => exportParish(context, callerOf(request), request.params.id),
      }),
  );
}

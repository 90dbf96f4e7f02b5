import { Flyer, IdParams, limits } from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { uploadFlyer } from './upload-flyer';

const uploadsPerMinute = 60;

export function flyerRoutes(api: Api, context: Context): void {
  withFileBodies(api, { megabytes: limits.flyerMegabytes, noun: 'flyer' }, (scope) => {
    scope.post(
      '/v1/parishes/:id/flyers',
      {
        config: { access: 'staff-or-any-leader', rateLimit: { max: uploadsPerMinute } },
        schema: {
          summary: "Upload a flyer, for a message's `flyer`. The body is a PDF or a picture.",
          params: IdParams,
          response: { 200: Flyer },
        },
      },
      (request) => uploadFlyer(context, request.params.id, fileOf(request)),
    );
  });
}

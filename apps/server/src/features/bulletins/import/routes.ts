import { Id, IdParams } from '@parish/contract';
import {
  bulletinFileMegabytes,
  BulletinImportProgress,
  BulletinImportQuery,
  BulletinImportReport,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { importBulletin, previewImport } from './import-bulletin';
import { getImportProgress } from './progress';

const importsPerMinute = 60;

export function bulletinImportRoutes(api: Api, context: Context): void {
  withFileBodies(api, { megabytes: bulletinFileMegabytes, noun: 'document' }, (scope) => {
    scope.post(
      '/v1/parishes/:id/bulletins/import',
      {
        config: { access: 'staff', rateLimit: { max: importsPerMinute } },
        schema: {
          summary: 'Make a draft from a bulletin. The body is a PDF or a .docx file.',
          params: IdParams,
          querystring: BulletinImportQuery,
          response: { 200: BulletinImportReport },
        },
      },
      async (request) => {
        const { params, query } = request;
        if (query.dryRun) return previewImport(context, params.id, fileOf(request));

        return importBulletin(context, callerOf(request), params.id, fileOf(request), query.id);
      },
    );
  });

  api.get(
    '/v1/parishes/:id/bulletin-imports/:bulletinId',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'How many pages have been read, while the import with this `id` is under way',
        params: IdParams.extend({ bulletinId: Id }),
        response: { 200: BulletinImportProgress },
      },
    },
    ({ params }) =>
      getImportProgress(context, { parishId: params.id, bulletinId: params.bulletinId }),
  );
}

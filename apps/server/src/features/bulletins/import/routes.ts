import { IdParams } from '@parish/contract';
import { WordImportQuery, WordImportReport, wordLimits } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { importWord, previewWord } from './import-word';

const importsPerMinute = 60;

export function wordImportRoutes(api: Api, context: Context): void {
  withFileBodies(api, { megabytes: wordLimits.megabytes, noun: 'document' }, (scope) => {
    scope.post(
      '/v1/parishes/:id/bulletins/import',
      {
        config: { access: 'staff', rateLimit: { max: importsPerMinute } },
        schema: {
          summary: 'Make a draft from a Word bulletin. The body is a .docx file.',
          params: IdParams,
          querystring: WordImportQuery,
          response: { 200: WordImportReport },
        },
      },
      async (request) => {
        const { params, query } = request;
        if (query.dryRun) return previewWord(context, params.id, fileOf(request));

        return importWord(context, callerOf(request), params.id, fileOf(request), query.id);
      },
    );
  });
}

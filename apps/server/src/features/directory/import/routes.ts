import { IdParams, limits } from '@parish/contract';
import {
  Closing,
  DirectoryEntry,
  ImportProgress,
  ImportQuery,
  ImportReport,
  Place,
  ZipParams,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { getEntry, setClosed } from './entries';
import { importDirectory } from './import-directory';
import { getPlace } from './places';
import { getProgress } from './run-import';
import { importTimes } from './times/import-times';

export function directoryRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/publisher/parishes/:id',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "A parish's entry in that list",
        params: IdParams,
        response: { 200: DirectoryEntry },
      },
    },
    ({ params }) => getEntry(context, params.id),
  );

  api.put(
    '/v1/publisher/parishes/:id/closed',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Close or reopen a parish',
        params: IdParams,
        body: Closing,
        response: { 200: DirectoryEntry },
      },
    },
    (request) => setClosed(context, callerOf(request), request.params.id, request.body.closed),
  );

  api.get(
    '/v1/publisher/places/:zip',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "A ZIP code's centre and time zone",
        params: ZipParams,
        response: { 200: Place },
      },
    },
    ({ params }) => getPlace(context, params.zip),
  );

  api.get(
    '/v1/parishes/import/progress',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'How far the directory import has come',
        response: { 200: ImportProgress },
      },
    },
    () => getProgress(context),
  );

  withFileBodies(api, { megabytes: limits.spreadsheetMegabytes }, (scope) => {
    scope.post(
      '/v1/parishes/import',
      {
        config: { access: 'publisher' },
        schema: {
          summary: 'Import a directory of parishes. The body is a CSV or .xlsx file.',
          querystring: ImportQuery,
          response: { 200: ImportReport },
        },
      },
      (request) => importDirectory(context, fileOf(request), request.query),
    );

    scope.post(
      '/v1/parishes/times/import',
      {
        config: { access: 'publisher' },
        schema: {
          summary: 'Import times. The body is a CSV or .xlsx file with a row for each.',
          querystring: ImportQuery,
          response: { 200: ImportReport },
        },
      },
      (request) => importTimes(context, fileOf(request), request.query),
    );
  });
}

import { WordImportReport } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

export function wordImportRequests(send: Send) {
  return {
    /** With an `id` for the draft, a repeated request makes no second one. */
    importWordBulletin: (
      parishId: string,
      file: Blob,
      { dryRun, id }: ImportOptions & { id?: string } = {},
    ) =>
      send(path`/v1/parishes/${parishId}/bulletins/import`, WordImportReport, {
        ...fileUpload(file),
        searchParams: { dryRun, id },
      }),
  };
}

import { BulletinImportProgress, BulletinImportReport } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

interface BulletinImportOptions extends ImportOptions {
  /** For the draft. With it, a repeat makes no second one. */
  id?: string;
  signal?: AbortSignal;
  /** In place of the connection's, such as one that reports the upload's progress. */
  fetch?: typeof fetch;
}

export function bulletinImportRequests(send: Send) {
  return {
    /** A PDF or a Word document. */
    importBulletin: (
      parishId: string,
      file: Blob,
      { dryRun, id, ...transport }: BulletinImportOptions = {},
    ) =>
      send(path`/v1/parishes/${parishId}/bulletins/import`, BulletinImportReport, {
        ...fileUpload(file),
        ...transport,
        searchParams: { dryRun, id },
      }),

    /** How far the import with this `id` has come. */
    getBulletinImportProgress: (parishId: string, id: string) =>
      send(path`/v1/parishes/${parishId}/bulletin-imports/${id}`, BulletinImportProgress),
  };
}

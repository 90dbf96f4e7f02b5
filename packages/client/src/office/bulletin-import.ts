import { BulletinImportProgress, BulletinImportReport } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

export function bulletinImportRequests(send: Send) {
  return {
    /** A PDF or a Word document. With an `id` for the draft, a repeat makes no second one. */
    importBulletin: (
      parishId: string,
      file: Blob,
      { dryRun, id }: ImportOptions & { id?: string } = {},
    ) =>
      send(path`/v1/parishes/${parishId}/bulletins/import`, BulletinImportReport, {
        ...fileUpload(file),
        searchParams: { dryRun, id },
      }),

    /** How far the import with this `id` has come. */
    getBulletinImportProgress: (parishId: string, id: string) =>
      send(path`/v1/parishes/${parishId}/bulletin-imports/${id}`, BulletinImportProgress),
  };
}

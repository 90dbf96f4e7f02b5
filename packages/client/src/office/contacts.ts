import { Done } from '@parish/contract';
import { Contacts, ImportReport, type PageQuery } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

export function contactRequests(send: Send) {
  return {
    listContacts: (parishId: string, searchParams: Partial<PageQuery> = {}) =>
      send(path`/v1/parishes/${parishId}/contacts`, Contacts, { searchParams }),

    importContacts: (parishId: string, file: Blob, options?: ImportOptions) =>
      send(path`/v1/parishes/${parishId}/contacts/import`, ImportReport, fileUpload(file, options)),

    removeContact: (parishId: string, id: string) =>
      send(path`/v1/parishes/${parishId}/contacts/${id}`, Done, { method: 'delete' }),
  };
}

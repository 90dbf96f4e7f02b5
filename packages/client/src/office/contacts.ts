import { Done } from '@parish/contract';
import {
  type ColumnCorrection,
  ContactReport,
  Contacts,
  type PageQuery,
} from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

interface ContactImportOptions extends ImportOptions {
  ask?: boolean;
  corrections?: ColumnCorrection[];
}

export function contactRequests(send: Send) {
  return {
    listContacts: (parishId: string, searchParams: Partial<PageQuery> = {}) =>
      send(path`/v1/parishes/${parishId}/contacts`, Contacts, { searchParams }),

    importContacts: (
      parishId: string,
      file: Blob,
      { corrections, ...options }: ContactImportOptions = {},
    ) =>
      send(path`/v1/parishes/${parishId}/contacts/import`, ContactReport, {
        ...fileUpload(file),
        searchParams: { ...options, corrections: corrections && JSON.stringify(corrections) },
      }),

    removeContact: (parishId: string, id: string) =>
      send(path`/v1/parishes/${parishId}/contacts/${id}`, Done, { method: 'delete' }),
  };
}

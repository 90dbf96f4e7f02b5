import { Done } from '@parish/contract';
import {
  type ColumnCorrection,
  Contact,
  type ContactEdit,
  ContactReport,
  Contacts,
  type ContactSelection,
  type ContactsQuery,
  GroupAddition,
  GroupRemoval,
  type NewContact,
  ReachHistory,
} from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

interface ContactImportOptions extends ImportOptions {
  ask?: boolean;
  corrections?: ColumnCorrection[];
}

// A search may select every contact of the largest parish.
const longWait = { timeout: 120_000, totalTimeout: 120_000 };

export function contactRequests(send: Send) {
  return {
    listContacts: (parishId: string, searchParams: Partial<ContactsQuery> = {}) =>
      send(path`/v1/parishes/${parishId}/contacts`, Contacts, { searchParams }),

    getContact: (parishId: string, id: string) =>
      send(path`/v1/parishes/${parishId}/contacts/${id}`, Contact),

    addContact: (parishId: string, json: NewContact) =>
      send(path`/v1/parishes/${parishId}/contacts`, Contact, { method: 'post', json }),

    editContact: (parishId: string, id: string, json: ContactEdit) =>
      send(path`/v1/parishes/${parishId}/contacts/${id}`, Contact, { method: 'put', json }),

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

    addContactsToGroup: (groupId: string, json: ContactSelection) =>
      send(path`/v1/groups/${groupId}/contacts`, GroupAddition, {
        method: 'post',
        json,
        ...longWait,
      }),

    removeContactsFromGroup: (groupId: string, json: ContactSelection) =>
      send(path`/v1/groups/${groupId}/contacts/remove`, GroupRemoval, {
        method: 'post',
        json,
        ...longWait,
      }),

    getReachHistory: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/reach/history`, ReachHistory),
  };
}

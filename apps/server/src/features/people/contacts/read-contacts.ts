import { Email, limits } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { type PackedList, packList } from '../../../files/packed-list';
import { readSpreadsheet } from '../../../files/spreadsheet';
import { Refusal } from '../../../refusal';
import { contactColumns, type ContactCells } from './columns';
import { reasonGone, reasonToSkip, saysUnsubscribed } from './reason-to-skip';

export interface ListedContact {
  row: number;
  name: string;
  email: string;
}

export interface ContactList {
  /** Each address that may be mailed, once. */
  contacts: PackedList<ListedContact>;
  unsubscribed: PackedList<string>;
  /** The addresses of people who no longer belong to the parish. */
  gone: PackedList<string>;
  skipped: PackedList<ImportReport['skipped'][number]>;
}

export async function readContacts(bytes: Uint8Array, today: string): Promise<ContactList> {
  const rows = await readRows(bytes);

  // An unsubscribe applies to everyone who shares the address. Age and death apply to one row.
  const unsubscribed = new Set(
    rows.filter(({ cells }) => saysUnsubscribed(cells)).flatMap(({ addresses }) => addresses),
  );

  const contacts = new Map<string, ListedContact>();
  const ofPeopleGone: string[] = [];
  const skipped: ImportReport['skipped'] = [];

  for (const { row, cells, addresses } of rows) {
    const reason = reasonToSkip(cells, today) ?? faultOfAddresses(cells, addresses);
    if (reason) {
      if (reasonGone(cells)) ofPeopleGone.push(...addresses);
      skipped.push({ row, reason });
      continue;
    }

    for (const email of addresses) {
      const earlier = contacts.get(email);

      if (unsubscribed.has(email)) skipped.push({ row, reason: 'Unsubscribed' });
      else if (earlier) skipped.push({ row, reason: `Shares the address of row ${earlier.row}` });
      else contacts.set(email, { row, name: nameIn(cells), email });
    }
  }

  // An address is kept while anyone who shares it, such as a widow, is still in the parish.
  const gone = [...new Set(ofPeopleGone)].filter((email) => !contacts.has(email));

  return {
    contacts: packList(contacts.values()),
    unsubscribed: packList(unsubscribed),
    gone: packList(gone),
    skipped: packList(skipped),
  };
}

async function readRows(bytes: Uint8Array) {
  const sheet = await readSpreadsheet(bytes, ['email'], contactColumns);
  const rows = sheet.map(({ row, cells }) => ({ row, cells, addresses: addressesIn(cells) }));

  // A cell can hold thousands of addresses, so the limit on rows does not bound them.
  const count = rows.reduce((sum, { addresses }) => sum + addresses.length, 0);
  if (count > limits.spreadsheetRows) {
    throw new Refusal('too_large', `The file has more than ${limits.spreadsheetRows} addresses.`);
  }
  return rows;
}

/** A family's cell may hold several, and a pasted one may read `Ana <ana@example.org>`. */
function addressesIn({ email = '' }: ContactCells): string[] {
  const parts = email.split(/[;,\n<>]|mailto:/i).filter((part) => part.includes('@'));

  return [...new Set(parts.flatMap((part) => Email.safeParse(part).data ?? []))];
}

function faultOfAddresses({ email }: ContactCells, addresses: string[]): string | undefined {
  if (addresses.length > 0) return undefined;

  return email ? `"${email.slice(0, 100)}" is not an email address` : 'No email address';
}

function nameIn({ name, firstName, lastName, mailingName }: ContactCells): string {
  const parts = [firstName, lastName].filter(Boolean);
  const fullName = name ?? (parts.length > 0 ? parts.join(' ') : (mailingName ?? ''));

  return fullName.replace(/\s+/g, ' ').slice(0, limits.nameLength);
}

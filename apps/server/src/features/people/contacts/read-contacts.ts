import { Email, limits } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { yieldingToEventLoop } from '../../../files/in-batches';
import { readSpreadsheet, type SpreadsheetRow } from '../../../files/spreadsheet';
import { contactColumns, type ContactCells } from './columns';
import { reasonGone, reasonToSkip, saysUnsubscribed } from './reason-to-skip';

export interface ListedContact {
  row: number;
  name: string;
  email: string;
}

export interface ContactList {
  /** Each address that may be mailed, once. */
  contacts: ListedContact[];
  unsubscribed: string[];
  /** The addresses of people who no longer belong to the parish. */
  gone: string[];
  skipped: ImportReport['skipped'];
}

export async function readContacts(bytes: Uint8Array, today: string): Promise<ContactList> {
  const rows = await readSpreadsheet(bytes, ['email'], contactColumns);
  const unsubscribed = await findUnsubscribed(rows);

  const contacts = new Map<string, ListedContact>();
  const ofPeopleGone: string[] = [];
  const skipped: ImportReport['skipped'] = [];

  for await (const { row, cells } of yieldingToEventLoop(rows)) {
    const addresses = addressesIn(cells);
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

  return { contacts: [...contacts.values()], unsubscribed: [...unsubscribed], gone, skipped };
}

/** An unsubscribe applies to everyone who shares the address. Age and death apply to one row. */
async function findUnsubscribed(rows: SpreadsheetRow[]): Promise<Set<string>> {
  const unsubscribed = new Set<string>();

  for await (const { cells } of yieldingToEventLoop(rows)) {
    if (!saysUnsubscribed(cells)) continue;

    for (const email of addressesIn(cells)) unsubscribed.add(email);
  }
  return unsubscribed;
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

import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { inBatches } from '../../../files/in-batches';
import { hashAddress } from '../codes/address';
import { selectContacts } from './contacts';
import type { ContactList, ListedContact } from './read-contacts';

/** All that an import would do. A preview stops here. */
export interface Plan {
  add: ListedContact[];
  rename: ListedContact[];
  unsubscribe: string[];
  remove: string[];
  unchanged: number;
  skipped: ImportReport['skipped'];
}

export async function planImport(
  context: Context,
  parishId: string,
  list: ContactList,
): Promise<Plan> {
  const stored = await selectContacts(context, parishId).execute();
  const storedByEmail = new Map(stored.map((contact) => [contact.email, contact]));

  const plan: Plan = {
    add: [],
    rename: [],
    unsubscribe: list.unsubscribed,
    remove: list.gone.filter((email) => storedByEmail.has(email)),
    unchanged: 0,
    skipped: [...list.skipped],
  };

  for await (const batch of inBatches(list.contacts)) {
    const deleted = await findDeleted(context, batch);

    for (const contact of batch) {
      const before = storedByEmail.get(contact.email);
      const isBarred = deleted.has(contact.email) || before?.unsubscribed;

      if (isBarred) plan.skipped.push({ row: contact.row, reason: 'Unsubscribed' });
      else if (!before) plan.add.push(contact);
      else if (isNewName(contact.name, before.name)) plan.rename.push(contact);
      else plan.unchanged += 1;
    }
  }

  plan.skipped.sort((a, b) => a.row - b.row);
  return plan;
}

async function findDeleted(context: Context, contacts: ListedContact[]) {
  const emailsByHash = new Map(contacts.map(({ email }) => [hashAddress(context, email), email]));

  const rows = await context.db
    .selectFrom('deletedAddresses')
    .select('addressHash')
    .where('addressHash', '=', anyOf([...emailsByHash.keys()]))
    .execute();

  return new Set(rows.map(({ addressHash }) => emailsByHash.get(addressHash)));
}

/** A blank first or last name leaves a part of the name that we have, and changes nothing. */
function isNewName(listed: string, stored: string): boolean {
  return listed !== '' && !` ${stored} `.includes(` ${listed} `);
}

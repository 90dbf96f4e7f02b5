import type { ImportReport } from '@parish/contract/office';
import type { NotNull } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { batchesOf, type PackedList, unpackList } from '../../../files/packed-list';
import { findMarks } from '../lists/noes';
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
  signal: AbortSignal | undefined,
): Promise<Plan> {
  const plan: Plan = {
    add: [],
    rename: [],
    unsubscribe: await unpackList(list.unsubscribed),
    remove: await keepStored(context, parishId, list.gone),
    unchanged: 0,
    skipped: await unpackList(list.skipped),
  };

  for await (const batch of batchesOf(list.contacts)) {
    signal?.throwIfAborted();

    const emails = batch.map(({ email }) => email);
    const storedByEmail = await findStored(context, parishId, emails);
    const marks = await findMarks(context, parishId, emails);

    for (const contact of batch) {
      const before = storedByEmail.get(contact.email);
      const isBarred = marks.has(contact.email) || before?.unsubscribed;

      if (isBarred) plan.skipped.push({ row: contact.row, reason: 'Unsubscribed' });
      else if (!before) plan.add.push(contact);
      else if (isNewName(contact.name, before.name)) plan.rename.push(contact);
      else plan.unchanged += 1;
    }
  }

  plan.skipped.sort((a, b) => a.row - b.row);
  return plan;
}

/** Those of the addresses that are among the parish's contacts. */
async function keepStored(context: Context, parishId: string, emails: PackedList<string>) {
  const kept: string[] = [];

  for await (const batch of batchesOf(emails)) {
    const stored = await findStored(context, parishId, batch);
    kept.push(...stored.keys());
  }
  return kept;
}

async function findStored(context: Context, parishId: string, emails: string[]) {
  const stored = await selectContacts(context, parishId)
    .where('email', '=', anyOf(emails))
    .$narrowType<{ email: NotNull }>()
    .execute();

  return new Map(stored.map((contact) => [contact.email, contact]));
}

/** A blank first or last name leaves a part of the name that we have, and changes nothing. */
function isNewName(listed: string, stored: string): boolean {
  return listed !== '' && !` ${stored} `.includes(` ${listed} `);
}

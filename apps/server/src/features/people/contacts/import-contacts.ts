import { limits, wallTimeAt } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import type { IncomingFile } from '../../../files/incoming-file';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { addContacts } from '../lists/contact-rows';
import { markAddresses } from '../lists/noes';
import { removeContactsAt, selectContacts } from './contacts';
import { type Plan, planImport } from './plan-import';
import type { ContactList, ListedContact } from './read-contacts';

/** The report depends on the parish's own list, and never on who has an account. */
export async function importContacts(
  context: Context,
  author: Author,
  parishId: string,
  file: IncomingFile,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  const { timezone } = await getParish(context, parishId);
  const today = wallTimeAt(context.clock.now(), timezone).slice(0, 10);
  const list = await context.fileReaders.read('contacts', file, today);

  if (dryRun) return reportOf(await planWithinLimit(context, parishId, list, file.signal));

  return changeParish(context, parishId, async (transaction) => {
    const plan = await planWithinLimit(transaction, parishId, list);

    await applyPlan(transaction, parishId, plan);
    await recordActivity(transaction, author, { parishId, action: 'imported contacts' });

    return reportOf(plan);
  });
}

async function planWithinLimit(
  context: Context,
  parishId: string,
  list: ContactList,
  signal?: AbortSignal,
) {
  const plan = await planImport(context, parishId, list, signal);

  const countBefore = await countRows(selectContacts(context, parishId));
  if (countBefore + plan.add.length - plan.remove.length > limits.contactsPerParish) {
    const most = limits.contactsPerParish.toLocaleString('en-US');
    throw new Refusal('too_large', `A parish can have ${most} contacts at most.`);
  }
  return plan;
}

function reportOf({ add, rename, unchanged, remove, skipped }: Plan): ImportReport {
  return { added: add.length, updated: rename.length, unchanged, removed: remove.length, skipped };
}

/** To be called within the transaction in which the plan was made. */
async function applyPlan(context: Context, parishId: string, plan: Plan): Promise<void> {
  const added = plan.add.map(({ name, email }) => ({ name, email, phone: null }));

  await addContacts(context, parishId, added, 'imported');
  await renameContacts(context, parishId, plan.rename);
  await markAddresses(context, parishId, plan.unsubscribe, 'unsubscribed');
  await removeContactsAt(context, parishId, plan.remove);
}

async function renameContacts({ db }: Context, parishId: string, contacts: ListedContact[]) {
  await sql`
    update contacts set name = listed.name
    from ${asTable(contacts)}
    where parish_id = ${parishId} and contacts.email = listed.email
  `.execute(db);
}

function asTable(contacts: ListedContact[]) {
  const names = contacts.map(({ name }) => name);
  const emails = contacts.map(({ email }) => email);

  return sql`unnest(${names}::text[], ${emails}::text[]) as listed (name, email)`;
}

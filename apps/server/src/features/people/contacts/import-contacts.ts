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
import { removeContactsAt, selectContacts } from './contacts';
import { unsubscribeContacts } from './opt-outs';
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
  await addContacts(context, parishId, plan.add);
  await renameContacts(context, parishId, plan.rename);
  await unsubscribeContacts(context, parishId, plan.unsubscribe);
  await removeContactsAt(context, parishId, plan.remove);
}

async function addContacts({ db, clock }: Context, parishId: string, contacts: ListedContact[]) {
  // Neighbouring parishes share people, so rows are locked in sorted order to avoid a deadlock. The
  // update only takes the lock, which keeps a person from being erased before the next step.
  await sql`
    insert into users (email, has_signed_in, created_at)
    select email, false, ${clock.now()} from ${asTable(contacts)} order by email
    on conflict (email) do update set has_signed_in = users.has_signed_in where false
  `.execute(db);

  await sql`
    insert into contacts (parish_id, user_id, name, email)
    select ${parishId}, users.id, listed.name, email
    from ${asTable(contacts)} join users using (email)
  `.execute(db);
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

import { limits, wallTimeAt } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { removeContactsAt, selectContacts } from './contacts';
import { unsubscribeContacts } from './opt-outs';
import { type Plan, planImport } from './plan-import';
import { type ListedContact, readContacts } from './read-contacts';

/** The report depends on the parish's own list, and never on who has an account. */
export async function importContacts(
  context: Context,
  author: Author,
  parishId: string,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  const { timezone } = await getParish(context, parishId);
  const today = wallTimeAt(context.clock.now(), timezone).slice(0, 10);
  const list = await readContacts(bytes, today);

  return changeParish(context, parishId, async (transaction) => {
    const plan = await planImport(transaction, parishId, list);

    const countBefore = await countRows(selectContacts(transaction, parishId));
    if (countBefore + plan.add.length - plan.remove.length > limits.contactsPerParish) {
      const most = limits.contactsPerParish.toLocaleString('en-US');
      throw new Refusal('too_large', `A parish can have ${most} contacts at most.`);
    }

    if (!dryRun) {
      await applyPlan(transaction, parishId, plan);
      await recordActivity(transaction, author, { parishId, action: 'imported contacts' });
    }

    return {
      added: plan.add.length,
      updated: plan.rename.length,
      unchanged: plan.unchanged,
      removed: plan.remove.length,
      skipped: plan.skipped,
    };
  });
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

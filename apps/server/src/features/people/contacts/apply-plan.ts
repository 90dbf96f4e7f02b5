import { sql } from 'kysely';
import type { Context } from '../../../context';
import { removeContactsAt } from './contacts';
import { unsubscribeContacts } from './opt-outs';
import type { Plan } from './plan-import';
import type { ListedContact } from './read-contacts';

/** To be called within the transaction in which the plan was made. */
export async function applyPlan(context: Context, parishId: string, plan: Plan): Promise<void> {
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

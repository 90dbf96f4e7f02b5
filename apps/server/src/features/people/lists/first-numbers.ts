import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { absorbNumberOnlyContacts } from './absorb-numbers';
import { addContactsToGroup } from './group-contacts';
import { reserveUsers } from './reserve-users';

/** Does for many contacts what `readdressContact` does, where each had an email and no number. */
export async function giveFirstNumbers(
  transaction: Context,
  parishId: string,
  contacts: { id: string; phone: string }[],
) {
  const { db } = transaction;
  const ids = contacts.map(({ id }) => id);
  const phones = contacts.map(({ phone }) => phone);

  await reserveUsers(transaction, 'phone', phones);
  await sql`
    update contacts set phone = listed.phone
    from unnest(${ids}::text[], ${phones}::text[]) as listed (id, phone)
    where contacts.id = listed.id
  `.execute(db);
  await absorbNumberOnlyContacts(transaction, parishId, ids);

  const groups = await db
    .selectFrom('contacts')
    .innerJoin('memberships', 'memberships.userId', 'contacts.userId')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['groupId', sql<string[]>`array_agg(contacts.id)`.as('contactIds')])
    .where('contacts.id', '=', anyOf(ids))
    .whereRef('groups.parishId', '=', 'contacts.parishId')
    .where('addedByStaff', '=', true)
    .groupBy('groupId')
    .execute();

  // Adding them again gives each number its contact's groups.
  for (const { groupId, contactIds } of groups) {
    await addContactsToGroup(transaction, groupId, contactIds);
  }
}

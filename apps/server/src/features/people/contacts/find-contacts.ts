import type { Contact, ContactSearch, ContactSelection } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';

/** Those without a name come last. */
export const byContactName = sql`nullif(lower(contacts.name), ''), contacts.email, contacts.phone`;

/** For a query of `contacts`. By the address, since its user may have moved to another. */
export const emailDeadCause = sql<Contact['emailDeadCause']>`(
  select email_dead_cause from users where users.email = contacts.email
)`;

/** A query of the parish's contacts that the selection names, with no columns chosen. */
export function findContacts(db: Database, parishId: string, selection: ContactSelection) {
  const contacts = db.selectFrom('contacts').where('contacts.parishId', '=', parishId);

  return 'contactIds' in selection
    ? contacts.where('contacts.id', '=', anyOf(selection.contactIds))
    : contacts.where((eb) => eb.and(conditionsOf(selection.search)));
}

/**
 * A table of each contact's memberships, at any parish. What their mobile number joined counts too,
 * unless that number's user is another contact's, such as a spouse's.
 */
export const contactMemberships = sql<{ contactId: string; userId: string; groupId: string }>`(
  select listed.id as contact_id, user_id, group_id
  from contacts listed join memberships using (user_id)
  where status = 'member' and copied_from is null
  union all
  select listed.id, users.id, group_id
  from contacts listed join users using (phone) join memberships on memberships.user_id = users.id
  where status = 'member' and not added_by_staff and not exists (
    select from contacts other where (other.user_id, other.parish_id) = (users.id, listed.parish_id)
  )
)`;

export function isInGroup(groupId: string) {
  return sql<boolean>`contacts.id in (
    select contact_id from ${contactMemberships} held where group_id = ${groupId}
  )`;
}

function conditionsOf({ q, groupId, only }: ContactSearch) {
  const conditions = [];

  if (q) conditions.push(mentions(q));
  if (groupId) conditions.push(isOwnGroup(groupId), isInGroup(groupId));
  if (only === 'dead-email') conditions.push(sql<boolean>`${emailDeadCause} is not null`);

  return conditions;
}

/** Otherwise a search would show which contacts are in another parish's group. */
function isOwnGroup(groupId: string) {
  return sql<boolean>`contacts.parish_id = (select parish_id from groups where id = ${groupId})`;
}

function mentions(text: string) {
  const inWords = sql<boolean>`strpos(
    lower(unaccent(concat_ws(' ', contacts.name, contacts.email))), lower(unaccent(${text}))
  ) > 0`;

  const digits = text.replaceAll(/[\s()+.-]/g, '');
  if (!/^\d+$/.test(digits)) return inWords;

  return sql<boolean>`(${inWords} or strpos(contacts.phone, ${digits}) > 0)`;
}

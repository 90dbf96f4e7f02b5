// Staff see what a contact has chosen at their own parish, and nothing of anyone's account.
import { type Contact, type Contacts, type ContactsQuery, pageSize } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { isUnsubscribed } from '../lists/noes';
import { byContactName, contactMemberships, emailDeadCause, findContacts } from './find-contacts';

const fromOwnGroups = sql`
  from groups
  where groups.id in (select group_id from ${contactMemberships} held where contact_id = contacts.id)
    and groups.parish_id = contacts.parish_id and not archived`;

const groups = sql<Contact['groups']>`array(
  select json_build_object('id', groups.id, 'name', groups.name) ${fromOwnGroups}
  order by lower(groups.name)
)`;

/** For a query of `contacts`. */
export const groupNames = sql<string | null>`(
  select string_agg(groups.name, '; ' order by lower(groups.name)) ${fromOwnGroups}
)`;

const getsTexts = sql<boolean>`exists (
  select from users
  where users.phone = contacts.phone
    and not exists (select from stopped_numbers where phone = users.phone)
    and contacts.parish_id in (
      select parish_id from parish_choices where user_id = users.id and sms
      union all
      select parish_id
      from group_choices join memberships using (user_id, group_id) join groups on groups.id = group_id
      where user_id = users.id and sms and status = 'member'
    )
)`;

export async function listContacts(
  context: Context,
  parishId: string,
  { page, ...search }: ContactsQuery,
): Promise<Contacts> {
  const matching = findContacts(context.db, parishId, { search });

  const onPage = matching
    .select('id')
    .orderBy(byContactName)
    .limit(pageSize)
    .offset((page - 1) * pageSize);

  const [rows, total] = await Promise.all([onPage.execute(), countRows(matching)]);
  const ids = rows.map(({ id }) => id);

  return { contacts: await loadContacts(context, parishId, ids), total };
}

export async function getContact(context: Context, parishId: string, id: string): Promise<Contact> {
  const [contact] = await loadContacts(context, parishId, [id]);
  if (!contact) throw new Refusal('not_found', 'This person is no longer among the contacts');

  return contact;
}

export async function loadContacts(
  { db }: Context,
  parishId: string,
  contactIds: string[],
): Promise<Contact[]> {
  const rows = await findContacts(db, parishId, { contactIds })
    .select(['id', 'name', 'email', 'phone', 'source', 'addedAt', 'version'])
    .select([isUnsubscribed.as('unsubscribed'), getsTexts.as('getsTexts'), groups.as('groups')])
    .select(emailDeadCause.as('emailDeadCause'))
    .orderBy(byContactName)
    .execute();

  return rows.map((row) => ({ ...row, addedAt: row.addedAt.toISOString() }));
}

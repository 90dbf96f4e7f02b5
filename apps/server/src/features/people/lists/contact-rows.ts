// Every change to who is among a parish's contacts. Call these in a transaction.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import type { ContactSource } from '../../../db/tables';
import { absorbNumberOnlyContacts } from './absorb-numbers';
import { addContactsToGroup, takeOutOfGroups } from './group-contacts';
import { copyNoes } from './noes';
import { reserveUsers } from './reserve-users';

/** At least one of an email address in lower case and a mobile number in E.164. */
interface Addresses {
  email: string | null;
  phone: string | null;
}

/** Returns those that were added. One whom the parish already has is passed over. */
export async function addContacts(
  transaction: Context,
  parishId: string,
  contacts: (Addresses & { id?: string; name: string })[],
  source: ContactSource,
) {
  const { db, clock } = transaction;
  await reserveUsersFor(transaction, contacts);

  // Not joins, which would scan all users for each batch of an import.
  const userId = sql`coalesce(
    (select id from users where email = listed.email),
    (select id from users where phone = listed.phone)
  )`;

  const { rows } = await sql<Addresses & { id: string }>`
    insert into contacts (parish_id, user_id, id, name, email, phone, source, added_at)
    select ${parishId}, ${userId}, listed.*, ${source}, ${clock.now()}
    from unnest(
      ${contacts.map(({ id }) => id ?? randomUUID())}::text[],
      ${contacts.map(({ name }) => name)}::text[],
      ${contacts.map(({ email }) => email)}::text[],
      ${contacts.map(({ phone }) => phone)}::text[]
    ) as listed (id, name, email, phone)
    on conflict do nothing
    returning id, email, phone
  `.execute(db);

  const addedIds = rows.map(({ id }) => id);
  await absorbNumberOnlyContacts(transaction, parishId, addedIds);

  return rows;
}

/** Those of these contacts who were added only for a group now get the whole parish's mail. */
export function listForWholeParish(
  { db, clock }: Context,
  parishId: string,
  emails: string[],
  source: ContactSource,
) {
  return db
    .updateTable('contacts')
    .set({ source, addedAt: clock.now() })
    .where((eb) => eb.and({ parishId, source: 'group' }))
    .where('email', '=', anyOf(emails))
    .returning(['id', 'phone', 'version'])
    .execute();
}

/** The contact keeps its groups and its noes. An agreement to texts stays with its number. */
export async function readdressContact(transaction: Context, id: string, addresses: Addresses) {
  const { db } = transaction;
  const { email, phone } = addresses;
  await reserveUsersFor(transaction, [addresses]);

  const { parishId, userId: formerId } = await db
    .selectFrom('contacts')
    .select(['parishId', 'userId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

  const holder = db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and(email ? { email } : { phone }));

  // Her account may have moved to another email since. It stays hers if only the number is corrected.
  const { userId } = await db
    .updateTable('contacts')
    .set({ email, phone, userId: sql`case when email = ${email} then user_id else ${holder} end` })
    .where('id', '=', id)
    .returning('userId')
    .executeTakeFirstOrThrow();

  const groupIds = await dropCopies(transaction, parishId, formerId);

  if (userId !== formerId) {
    await copyNoes(transaction, parishId, [{ from: formerId, to: userId }]);
    await moveUnsentEmails(transaction, parishId, { from: formerId, to: userId });
    await takeOutOfGroups(transaction, parishId, [formerId]);
  }

  await absorbNumberOnlyContacts(transaction, parishId, [id]);

  for (const groupId of groupIds) await addContactsToGroup(transaction, groupId, [id]);
}

/**
 * The new address can then be sent what the old one missed or still awaits, unless it has a copy of
 * its own. Someone who has signed in keeps what they await, since they may be a member.
 */
async function moveUnsentEmails(
  { db }: Context,
  parishId: string,
  { from, to }: { from: string; to: string },
) {
  const isAwaited = sql`state = 'pending' and claimed_by is null
    and not (select has_signed_in from users where id = ${from})`;

  await sql`
    update deliveries set user_id = ${to}
    from messages
    where messages.id = message_id and parish_id = ${parishId}
      and user_id = ${from} and channel = 'email' and (state = 'failed' or (${isAwaited}))
      and sending_id not in (
        select sending_id from deliveries join messages on messages.id = message_id
        where user_id = ${to} and channel = 'email'
      )
  `.execute(db);
}

/** Takes a contact's number out of its groups. Resolves to all the groups that staff gave it. */
async function dropCopies({ db }: Context, parishId: string, userId: string) {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select('groupId')
    .distinct()
    .where((eb) => eb.and({ parishId, addedByStaff: true }))
    .where((eb) => eb.or({ userId, copiedFrom: userId }))
    .execute();
  const groupIds = rows.map(({ groupId }) => groupId);

  await db
    .deleteFrom('memberships')
    .where('copiedFrom', '=', userId)
    .where('groupId', '=', anyOf(groupIds))
    .execute();

  return groupIds;
}

/**
 * A contact follows its account to a new address, until someone else proves the one that the parish
 * has. The former account stays in its groups, under the same name.
 */
export async function passContactTo(
  { db }: Context,
  userId: string,
  parishId: string,
  address: string,
): Promise<void> {
  const contact = await db
    .selectFrom('contacts')
    .select(['id', 'userId', 'name'])
    .where('parishId', '=', parishId)
    .where((eb) => eb('email', '=', address).or(eb.and({ email: null, phone: address })))
    .where('userId', '!=', userId)
    .executeTakeFirst();
  if (!contact) return;

  await db
    .updateTable('memberships')
    .set({ enteredName: contact.name || null })
    .where((eb) => eb.and({ userId: contact.userId, addedByStaff: true, enteredName: null }))
    .where('groupId', 'in', db.selectFrom('groups').select('id').where('parishId', '=', parishId))
    .execute();
  await db.updateTable('contacts').set({ userId }).where('id', '=', contact.id).execute();
}

/** They also leave the groups that staff put them in. Resolves to how many there were. */
export async function removeContacts(transaction: Context, parishId: string, ids: string[]) {
  const removed = await transaction.db
    .deleteFrom('contacts')
    .where('parishId', '=', parishId)
    .where('id', '=', anyOf(ids))
    .returning('userId')
    .execute();

  const userIds = removed.map(({ userId }) => userId);
  await takeOutOfGroups(transaction, parishId, userIds);

  return removed.length;
}

async function reserveUsersFor(transaction: Context, contacts: Addresses[]) {
  for (const kind of ['email', 'phone'] as const) {
    const addresses = contacts.flatMap((contact) => contact[kind] ?? []);
    await reserveUsers(transaction, kind, addresses);
  }
}

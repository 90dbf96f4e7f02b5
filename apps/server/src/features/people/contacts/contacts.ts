import { type Contacts, type PageQuery, pageSize } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf, countRows } from '../../../db/expressions';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';

/** Staff see what they imported and who unsubscribed from it, and nothing of anyone's account. */
export function selectContacts({ db }: Pick<Context, 'db'>, parishId: string) {
  const unsubscribed = sql<boolean>`exists (
    select from opt_outs
    where (user_id, parish_id) = (contacts.user_id, contacts.parish_id) and reason = 'unsubscribed'
  )`;

  return db
    .selectFrom('contacts')
    .select(['id', 'name', 'email', unsubscribed.as('unsubscribed')])
    .where('parishId', '=', parishId);
}

export async function listContacts(
  context: Context,
  parishId: string,
  { q, page }: PageQuery,
): Promise<Contacts> {
  const matching = selectContacts(context, parishId).where(mentions(q));
  const contacts = await matching
    .orderBy(sql`nullif(lower(name), '')`)
    .orderBy('email')
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();

  return { contacts, total: await countRows(matching) };
}

/** An unsubscribe outlives the contact, so that removing and importing again does not undo it. */
export function removeContact(
  context: Context,
  author: Author,
  parishId: string,
  id: string,
): Promise<void> {
  return changeParish(context, parishId, async (transaction) => {
    const removed = await transaction.db
      .deleteFrom('contacts')
      .where((eb) => eb.and({ parishId, id }))
      .returning('id')
      .executeTakeFirst();

    if (removed)
      await recordActivity(transaction, author, { parishId, action: 'removed a contact' });
  });
}

export async function removeContactsAt({ db }: Context, parishId: string, emails: string[]) {
  await db
    .deleteFrom('contacts')
    .where('parishId', '=', parishId)
    .where('email', '=', anyOf(emails))
    .execute();
}

function mentions(text: string) {
  if (text === '') return sql<boolean>`true`;

  return sql<boolean>`strpos(lower(unaccent(name || ' ' || email)), lower(unaccent(${text}))) > 0`;
}

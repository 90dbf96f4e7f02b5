import { type Contacts, type PageQuery, pageSize } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { removeContacts } from '../lists/contact-rows';
import { isUnsubscribed } from '../lists/noes';

/** Staff see what they imported and who unsubscribed from it, and nothing of anyone's account. */
export function selectContacts({ db }: Pick<Context, 'db'>, parishId: string) {
  return db
    .selectFrom('contacts')
    .select(['id', 'name', 'email', isUnsubscribed.as('unsubscribed')])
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
    const removed = await removeContacts(transaction, parishId, [id]);

    if (removed > 0)
      await recordActivity(transaction, author, { parishId, action: 'removed a contact' });
  });
}

function mentions(text: string) {
  if (text === '') return sql<boolean>`true`;

  return sql<boolean>`strpos(lower(unaccent(concat_ws(' ', name, email))), lower(unaccent(${text}))) > 0`;
}

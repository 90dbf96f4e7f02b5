import type { Context } from '../../../context';
import { removeContacts } from '../lists/contact-rows';

/**
 * Erases the contacts of an account that is being deleted. Resolves to the email addresses under
 * which it was listed, which it may no longer have.
 */
export async function eraseContacts(transaction: Context, userId: string) {
  const own = await transaction.db
    .deleteFrom('contacts')
    .where('userId', '=', userId)
    .returning('email')
    .execute();

  await eraseContactsWithNumber(transaction, userId);

  return own.map(({ email }) => email);
}

/**
 * Only one parish's word ties such a contact's email to the account's number. So that email leaves
 * that parish, and is not withdrawn from all.
 */
async function eraseContactsWithNumber(transaction: Context, userId: string) {
  const { db } = transaction;

  const contacts = await db
    .selectFrom('contacts')
    .innerJoin('users', 'users.phone', 'contacts.phone')
    .select(['contacts.id', 'userId', 'parishId'])
    .where('users.id', '=', userId)
    .execute();

  for (const { id, ...tie } of contacts) {
    await removeContacts(transaction, tie.parishId, [id]);
    await db
      .insertInto('parishChoices')
      .values({ ...tie, hasLeft: true })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'parishId']).doUpdateSet({ hasLeft: true }),
      )
      .execute();
  }
}

import type { Context } from '../../../context';
import { readdressContact, removeContacts } from '../lists/contact-rows';

/**
 * Erases the contacts of an account that is being deleted. Resolves to the email addresses under
 * which it was listed, which it may no longer have.
 */
export async function eraseContacts(transaction: Context, userId: string) {
  const own = await transaction.db
    .deleteFrom('contacts')
    .where('userId', '=', userId)
    .returning(['parishId', 'email'])
    .execute();
  const listedByEmailAt = own.filter(({ email }) => email).map(({ parishId }) => parishId);

  for (const contact of await listContactsWithNumber(transaction, userId)) {
    // A second email with the same number is someone else's, such as a spouse's.
    const isSomeoneElse = contact.email !== null && listedByEmailAt.includes(contact.parishId);

    if (isSomeoneElse) await readdressContact(transaction, contact.id, { ...contact, phone: null });
    else await takeOffParishList(transaction, contact);
  }

  return own.map(({ email }) => email);
}

function listContactsWithNumber({ db }: Context, userId: string) {
  return db
    .selectFrom('contacts')
    .innerJoin('users', 'users.phone', 'contacts.phone')
    .select(['contacts.id', 'userId', 'parishId', 'contacts.email'])
    .where('users.id', '=', userId)
    .execute();
}

/**
 * Only one parish's word ties such a contact's email to the account's number. So that email leaves
 * that parish, and is not withdrawn from all.
 */
async function takeOffParishList(
  transaction: Context,
  { id, userId, parishId }: { id: string; userId: string; parishId: string },
) {
  await removeContacts(transaction, parishId, [id]);
  await transaction.db
    .insertInto('parishChoices')
    .values({ userId, parishId, hasLeft: true })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'parishId']).doUpdateSet({ hasLeft: true }),
    )
    .execute();
}

import type { NewGroupMember } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { checkContactCount, countContacts } from '../lists/contact-limit';
import { addContacts } from '../lists/contact-rows';
import { addContactsToGroup } from '../lists/group-contacts';
import { getLiveGroup } from './get-group';

/**
 * The person is listed among the contacts, so that staff know whom a leader writes to, but does not
 * get the whole parish's mail by it.
 */
export async function addGroupMember(
  context: Context,
  author: Author,
  groupId: string,
  person: NewGroupMember,
): Promise<void> {
  const { parishId, name } = await getLiveGroup(context, groupId);

  const wasAdded = await changeParish(context, parishId, async (transaction) => {
    const contact = await findOrAddContact(transaction, parishId, person);

    const { leftIds } = await addContactsToGroup(transaction, groupId, [contact.id]);
    if (leftIds.length > 0) return false;

    // Otherwise a leader could add any address to read its name from the parish's contacts.
    await transaction.db
      .updateTable('memberships')
      .set({ enteredName: person.name === contact.name ? null : person.name })
      .where((eb) => eb.and({ groupId, userId: contact.userId }))
      .execute();

    await recordActivity(transaction, author, {
      parishId,
      action: 'added a member to',
      subject: name,
    });
    return true;
  });

  // Thrown after the commit, which keeps their invitation to come back.
  if (!wasAdded) {
    throw new Refusal(
      'left_group',
      'This person left the group, so only they can rejoin. They can now do so without approval.',
    );
  }
}

async function findOrAddContact(transaction: Context, parishId: string, person: NewGroupMember) {
  await addContacts(transaction, parishId, [{ ...person, phone: null }], 'group');
  checkContactCount(await countContacts(transaction, parishId));

  return transaction.db
    .selectFrom('contacts')
    .select(['id', 'userId', 'name'])
    .where((eb) => eb.and({ parishId, email: person.email }))
    .executeTakeFirstOrThrow();
}

import {
  contactLimits,
  type ContactSelection,
  type GroupAddition,
  type GroupRemoval,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { inBatches } from '../../../files/in-batches';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { removeMembersFromGroup } from '../choices/leave-group';
import {
  byContactName,
  contactMemberships,
  findContacts,
  isInGroup,
} from '../contacts/find-contacts';
import { addContactsToGroup } from '../lists/group-contacts';
import { refreshStatistics } from '../lists/refresh-statistics';
import { getGroup, getLiveGroup } from './get-group';

export async function addSelectedContacts(
  context: Context,
  author: Author,
  groupId: string,
  selection: ContactSelection,
): Promise<GroupAddition> {
  const { parishId, name } = await getLiveGroup(context, groupId);

  return changeParish(context, parishId, async (transaction) => {
    const selected = await findContacts(transaction.db, parishId, selection)
      .select(['id', isInGroup(groupId).as('isMember')])
      .execute();

    // Members are passed too: one who joined by herself has not yet had her number added.
    const leftIds: string[] = [];
    for await (const batch of inBatches(selected.map(({ id }) => id))) {
      const outcome = await addContactsToGroup(transaction, groupId, batch);
      leftIds.push(...outcome.leftIds);
    }

    const alreadyIn = selected.filter(({ isMember }) => isMember).length;
    const added = selected.length - alreadyIn - leftIds.length;
    await refreshStatistics(transaction, ['memberships', 'groupChoices'], added);

    if (added > 0) {
      const action = `added ${contactCount(added)} to`;
      await recordActivity(transaction, author, { parishId, action, subject: name });
    }

    const left = await findContacts(transaction.db, parishId, { contactIds: leftIds })
      .select(['id', 'name', 'email', 'phone'])
      .orderBy(byContactName)
      .limit(contactLimits.namedInReply)
      .execute();

    return { added, alreadyIn, leftCount: leftIds.length, left };
  });
}

export async function removeSelectedContacts(
  context: Context,
  author: Author,
  groupId: string,
  selection: ContactSelection,
): Promise<GroupRemoval> {
  const { parishId, name } = await getGroup(context, groupId);

  return changeParish(context, parishId, async (transaction) => {
    const members = await findContacts(transaction.db, parishId, selection)
      .innerJoin(contactMemberships.as('held'), 'held.contactId', 'contacts.id')
      .select(['contacts.id', 'held.userId'])
      .where('held.groupId', '=', groupId)
      .execute();
    const removed = new Set(members.map(({ id }) => id)).size;

    for await (const batch of inBatches(members.map(({ userId }) => userId))) {
      await removeMembersFromGroup(transaction, batch, groupId);
    }

    if (removed > 0) {
      const action = `took ${contactCount(removed)} out of`;
      await recordActivity(transaction, author, { parishId, action, subject: name });
    }

    return { removed };
  });
}

function contactCount(count: number): string {
  return count === 1 ? 'a contact' : `${count.toLocaleString('en-US')} contacts`;
}

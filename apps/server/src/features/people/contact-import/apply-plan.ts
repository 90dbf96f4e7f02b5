import { NewGroup } from '@parish/contract';
import type { Context } from '../../../context';
import { inBatches } from '../../../files/in-batches';
import type { Author } from '../../parishes/activity/record-activity';
import { createGroup } from '../groups/groups';
import { addContacts, listForWholeParish, removeContacts } from '../lists/contact-rows';
import { giveFirstNumbers } from '../lists/first-numbers';
import { addContactsToGroup } from '../lists/group-contacts';
import { markAddresses } from '../lists/noes';
import { refreshStatistics } from '../lists/refresh-statistics';
import { renameContacts } from '../lists/rename-contacts';
import { reserveUsers } from '../lists/reserve-users';
import { findAddable, type PlannedGroup } from './plan-groups';
import type { Plan } from './plan-import';

/** To be called within the transaction in which the plan was made. */
export async function applyPlan(
  transaction: Context,
  author: Author,
  parishId: string,
  plan: Plan,
): Promise<void> {
  await reserveEveryone(transaction, plan);

  for await (const batch of inBatches(plan.added)) {
    await addContacts(transaction, parishId, batch, 'imported');
  }
  await refreshStatistics(transaction, ['users', 'contacts'], plan.added.length);

  await listForWholeParish(transaction, parishId, plan.fromGroups, 'imported');
  for await (const batch of inBatches(plan.renamed)) await renameContacts(transaction, batch);
  for await (const batch of inBatches(plan.numbered)) {
    await giveFirstNumbers(transaction, parishId, batch);
  }

  for (const mark of ['unsubscribed', 'deceased'] as const) {
    for await (const batch of inBatches(plan[mark])) {
      await markAddresses(transaction, parishId, batch, mark);
    }
    await refreshStatistics(transaction, ['parishChoices', 'groupChoices'], plan[mark].length);
  }

  for await (const batch of inBatches(plan.removedIds)) {
    await removeContacts(transaction, parishId, batch);
  }

  for (const group of plan.groups) await fillGroup(transaction, author, parishId, group);

  const places = plan.groups.reduce((sum, { addresses }) => sum + addresses.length, 0);
  await refreshStatistics(transaction, ['memberships'], places);
}

/** Not in batches: two parishes' imports avoid a deadlock only if each locks its people in one order. */
async function reserveEveryone(
  transaction: Context,
  { added, numbered, unsubscribed, deceased }: Plan,
) {
  const emails = [...added.flatMap(({ email }) => email ?? []), ...unsubscribed, ...deceased];
  const phones = [...added, ...numbered].flatMap(({ phone }) => phone ?? []);

  await reserveUsers(transaction, 'email', emails);
  await reserveUsers(transaction, 'phone', phones);
}

async function fillGroup(
  transaction: Context,
  author: Author,
  parishId: string,
  { id, name, addresses }: PlannedGroup,
) {
  // A new group is private, so that a list such as "Bereavement" is not published.
  const newGroup = NewGroup.parse({ name, isPrivate: true });
  const groupId = id ?? (await createGroup(transaction, author, parishId, newGroup)).id;

  const contacts = await findAddable(transaction, parishId, groupId, addresses);

  for await (const batch of inBatches(contacts.map((contact) => contact.id))) {
    await addContactsToGroup(transaction, groupId, batch);
  }
}

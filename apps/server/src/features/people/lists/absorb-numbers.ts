import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { addContactsToGroup } from './group-contacts';
import { copyNoes } from './noes';
import { renameContacts } from './rename-contacts';

/**
 * Where one of these contacts has an email and a number, and another has only that number, the two
 * become one. It takes over the other's noes, the groups that staff gave it, and its name if needed.
 */
export async function absorbNumberOnlyContacts(
  transaction: Context,
  parishId: string,
  ids: string[],
): Promise<void> {
  const pairs = await deleteNumberOnlyContacts(transaction, parishId, ids);
  if (pairs.length === 0) return;

  const names = pairs.map(({ kept, deleted }) => ({ ...kept, name: kept.name || deleted.name }));
  await renameContacts(transaction, names);

  const moves = pairs.map(({ kept, deleted }) => ({ from: deleted.userId, to: kept.userId }));
  await copyNoes(transaction, parishId, moves);

  const heirs = new Map(pairs.map(({ kept, deleted }) => [deleted.userId, kept.id]));
  await passOnGroups(transaction, parishId, heirs);
}

/** Not a join, which is quadratic while PostgreSQL takes a newly filled list to be empty. */
async function deleteNumberOnlyContacts({ db }: Context, parishId: string, ids: string[]) {
  const withEmail = await db
    .selectFrom('contacts')
    .select(['id', 'userId', 'name', 'phone'])
    .where('id', '=', anyOf(ids))
    .where('email', 'is not', null)
    .execute();

  const numberOnly = await db
    .deleteFrom('contacts')
    .where((eb) => eb.and({ parishId, email: null }))
    .where('phone', '=', anyOf(withEmail.flatMap(({ phone }) => phone ?? [])))
    .returning(['userId', 'name', 'phone'])
    .execute();

  return numberOnly.flatMap((deleted) => {
    // A couple may share the number.
    const sharers = withEmail.filter(({ phone }) => phone === deleted.phone);
    const kept = sharers.find(({ name }) => name === deleted.name) ?? sharers[0];

    return kept ? { kept, deleted } : [];
  });
}

/** `heirs` maps a number's user to the contact that takes over its groups. */
async function passOnGroups(transaction: Context, parishId: string, heirs: Map<string, string>) {
  const { db } = transaction;

  const ended = await db
    .deleteFrom('memberships')
    .where('userId', '=', anyOf([...heirs.keys()]))
    .where('groupId', 'in', db.selectFrom('groups').select('id').where('parishId', '=', parishId))
    .where((eb) => eb.and({ addedByStaff: true, addedWithEmail: false, copiedFrom: null }))
    .returning(['userId', 'groupId'])
    .execute();

  for (const [groupId, members] of Map.groupBy(ended, (row) => row.groupId)) {
    const contactIds = members.flatMap(({ userId }) => heirs.get(userId) ?? []);
    await addContactsToGroup(transaction, groupId, contactIds);
  }
}

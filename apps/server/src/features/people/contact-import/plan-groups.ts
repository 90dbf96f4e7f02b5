import { limits } from '@parish/contract';
import type { ContactReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { inBatches } from '../../../files/in-batches';
import type { ListedContact } from './gather-rows';
import { groupKeyOf } from './group-names';
import { addressOf } from './read-row';
import { selectByAddress } from './select-by-address';

export interface PlannedGroup {
  /** Absent for a new group. */
  id?: string;
  name: string;
  state: ContactReport['groups'][number]['state'];
  /** The addresses of those who are to be put in it. */
  addresses: string[];
}

/** Archived ones come first, so that a live group of the same name replaces them in a map. */
export function listGroupNames({ db }: Context, parishId: string) {
  return db
    .selectFrom('groups')
    .select(['id', 'name', 'archived'])
    .where('parishId', '=', parishId)
    .orderBy('archived', 'desc')
    .orderBy('id')
    .execute();
}

/** Nothing is looked up about a new contact, since that would tell whether it has an account. */
export async function planGroups(
  context: Context,
  parishId: string,
  contacts: { added: ListedContact[]; kept: ListedContact[] },
): Promise<{ groups: PlannedGroup[]; questions: string[] }> {
  const stored = await listGroupNames(context, parishId);
  const groups = await matchGroups([...contacts.added, ...contacts.kept], stored);

  const room = limits.groupsPerParish - stored.length;
  const newCount = groups.filter(({ state }) => state === 'new').length;
  if (newCount > room) {
    const question = `The file names ${newCount} new groups, and the parish has room for ${room}. Is each column of groups read rightly?`;
    return { groups: [], questions: [question] };
  }

  const addedAddresses = new Set(contacts.added.map(addressOf));

  for (const group of groups) {
    if (group.state === 'archived') group.addresses = [];
    if (!group.id) continue;

    const addable = await findAddable(context, parishId, group.id, group.addresses);
    const addableAddresses = new Set(addable.map(({ address }) => address));
    group.addresses = group.addresses.filter(
      (address) => addedAddresses.has(address) || addableAddresses.has(address),
    );
  }

  return { groups: groups.sort((a, b) => a.name.localeCompare(b.name)), questions: [] };
}

/** Those of the contacts who are not in the group, and neither left it nor were removed from it. */
export async function findAddable(
  { db }: Context,
  parishId: string,
  groupId: string,
  addresses: string[],
) {
  const contacts = await selectByAddress(db, parishId, addresses).select('userId').execute();

  const formerMembers = db
    .selectFrom('groupChoices')
    .select('userId')
    .where('groupId', '=', groupId)
    .where((eb) => eb.or({ hasLeft: true, wasRemoved: true }));

  // Not a join, which is quadratic while PostgreSQL takes a newly filled group to be empty.
  const settled = await db
    .selectFrom('memberships')
    .select('userId')
    .where((eb) => eb.and({ groupId, status: 'member', copiedFrom: null }))
    .unionAll(formerMembers)
    .execute();

  const settledIds = new Set(settled.map(({ userId }) => userId));
  return contacts.filter(({ userId }) => !settledIds.has(userId));
}

type StoredGroups = Awaited<ReturnType<typeof listGroupNames>>;

async function matchGroups(contacts: ListedContact[], stored: StoredGroups) {
  const byName = new Map<string, PlannedGroup>();
  const byKey = new Map<string, PlannedGroup>();

  for (const { id, name, archived } of stored) {
    const group: PlannedGroup = {
      id,
      name,
      state: archived ? 'archived' : 'existing',
      addresses: [],
    };

    // A parish may have both "Youth Group" and "Youth Ministry", which have one key.
    if (!archived) byName.set(name.toLowerCase(), group);
    byKey.set(groupKeyOf(name), group);
  }

  function groupNamed(name: string): PlannedGroup {
    const key = groupKeyOf(name);
    const group = byName.get(name.toLowerCase()) ??
      byKey.get(key) ?? { name, state: 'new', addresses: [] };

    if (group.state === 'new') byKey.set(key, group);
    return group;
  }

  const named = new Set<PlannedGroup>();

  for await (const batch of inBatches(contacts)) {
    for (const contact of batch) {
      for (const group of new Set(contact.groups.map(groupNamed))) {
        group.addresses.push(addressOf(contact));
        named.add(group);
      }
    }
  }
  return [...named];
}

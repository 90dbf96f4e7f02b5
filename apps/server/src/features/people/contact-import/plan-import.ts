import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { batchesOf, type PackedList, unpackList } from '../../../files/packed-list';
import { findMarks, isUnsubscribed } from '../lists/noes';
import type { ListedContact } from './gather-rows';
import type { ContactList } from './merge-rows';
import { planGroups, type PlannedGroup } from './plan-groups';
import { addressOf, type LeftOut } from './read-row';
import { selectByAddress } from './select-by-address';

interface ContactChanges {
  added: ListedContact[];
  /** Those whom the parish already has. */
  kept: ListedContact[];
  renamed: { id: string; name: string }[];
  numbered: { id: string; phone: string }[];
  /** The emails of those who until now were listed only for a group. */
  fromGroups: string[];
  /** The addresses of the kept contacts that change in any of those three ways. */
  changed: string[];
  skipped: ImportReport['skipped'];
  leftOut: LeftOut[];
}

/** All that an import would do. A preview stops here. */
export interface Plan extends ContactChanges {
  unsubscribed: string[];
  deceased: string[];
  removedIds: string[];
  groups: PlannedGroup[];
  questions: string[];
}

type StoredContact = Awaited<ReturnType<typeof findStored>>[number];

const markWords = { unsubscribed: 'Unsubscribed', deceased: 'Deceased' };
const numberTaken = 'No email address, and a contact already has this number';

export async function planImport(
  context: Context,
  parishId: string,
  list: ContactList,
  signal?: AbortSignal,
): Promise<Plan> {
  const changes: ContactChanges = {
    added: [],
    kept: [],
    renamed: [],
    numbered: [],
    fromGroups: [],
    changed: [],
    skipped: await unpackList(list.skipped),
    leftOut: await unpackList(list.leftOut),
  };

  for await (const batch of batchesOf(list.contacts)) {
    signal?.throwIfAborted();
    await planBatch(context, parishId, batch, changes);
  }

  changes.skipped.sort((a, b) => a.row - b.row);
  changes.leftOut.sort((a, b) => a.row - b.row);

  return {
    ...changes,
    ...(await planGroups(context, parishId, changes)),
    unsubscribed: await unpackList(list.unsubscribed),
    deceased: await unpackList(list.deceased),
    removedIds: await findIds(context, parishId, list.gone),
  };
}

async function planBatch(
  context: Context,
  parishId: string,
  batch: ListedContact[],
  changes: ContactChanges,
) {
  const addresses = batch.map(addressOf);
  const stored = await findStored(context, parishId, addresses);
  const storedByAddress = new Map(stored.map((contact) => [contact.address, contact]));
  const marks = await findMarks(context, parishId, addresses);
  const takenNumbers = await findTakenNumbers(context, parishId, addresses);

  for (const contact of batch) {
    const { row } = contact;
    const address = addressOf(contact);
    const before = storedByAddress.get(address);
    const mark = marks.get(address) ?? (before?.unsubscribed ? 'unsubscribed' : undefined);

    if (mark) changes.skipped.push({ row, reason: markWords[mark] });
    else if (before) planKept(contact, before, changes);
    else if (takenNumbers.has(address)) changes.skipped.push({ row, reason: numberTaken });
    else changes.added.push(contact);
  }
}

function planKept(contact: ListedContact, before: StoredContact, changes: ContactChanges): void {
  const { row, name, phone } = contact;
  const address = addressOf(contact);
  changes.kept.push(contact);

  if (isNewName(name, before.name)) {
    changes.renamed.push({ id: before.id, name });
    changes.changed.push(address);
  }

  if (before.source === 'group') {
    changes.fromGroups.push(address);
    changes.changed.push(address);
  }

  if (phone === null || phone === before.phone) return;

  // The number that we have may be the one that its owner gave, and gets texts at.
  if (before.phone) {
    changes.leftOut.push({
      row,
      column: 'Mobile number',
      reason: 'The contact has another number, which is kept',
    });
    return;
  }

  changes.numbered.push({ id: before.id, phone });
  changes.changed.push(address);
}

async function findIds(context: Context, parishId: string, addresses: PackedList<string>) {
  const ids: string[] = [];

  for await (const batch of batchesOf(addresses)) {
    const stored = await findStored(context, parishId, batch);
    ids.push(...stored.map(({ id }) => id));
  }
  return ids;
}

function findStored({ db }: Context, parishId: string, addresses: string[]) {
  return selectByAddress(db, parishId, addresses)
    .select(['name', 'phone', 'source', isUnsubscribed.as('unsubscribed')])
    .execute();
}

async function findTakenNumbers({ db }: Context, parishId: string, addresses: string[]) {
  const contacts = await db
    .selectFrom('contacts')
    .select('phone')
    .where('parishId', '=', parishId)
    .where('phone', '=', anyOf(addresses))
    .execute();

  return new Set(contacts.map(({ phone }) => phone));
}

/** A blank first or last name leaves a part of the name that we have, and changes nothing. */
function isNewName(listed: string, stored: string): boolean {
  return listed !== '' && !` ${stored} `.includes(` ${listed} `);
}

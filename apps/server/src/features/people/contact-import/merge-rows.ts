import { limits } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { type PackedList, packList } from '../../../files/packed-list';
import type { GatheredRows, ListedContact } from './gather-rows';
import { addressOf, type LeftOut } from './read-row';

export interface ContactList {
  /** Each address that may be mailed, and each number that goes with none of them, once. */
  contacts: PackedList<ListedContact>;
  unsubscribed: PackedList<string>;
  deceased: PackedList<string>;
  /** The addresses of people who no longer belong to the parish, the deceased among them. */
  gone: PackedList<string>;
  skipped: PackedList<ImportReport['skipped'][number]>;
  leftOut: PackedList<LeftOut>;
}

/** Settles the addresses that several rows share. A no counts for all of them. */
export function mergeRows({ people, addresses, skipped, leftOut }: GatheredRows): ContactList {
  const contacts = new Map<string, ListedContact>();
  const byNumber = new Map<string, ListedContact>();

  // Rows with an email go first, so that a number alone finds the contact that has it.
  for (const person of people.toSorted((a, b) => Number(!a.email) - Number(!b.email))) {
    const { row, email, phone, groups } = person;
    const earlier = email === null ? byNumber.get(phone) : contacts.get(email);

    if (email && addresses.unsubscribed.has(email)) {
      skipped.push({ row, reason: 'Unsubscribed' });
    } else if (earlier) {
      earlier.groups = [...new Set([...earlier.groups, ...groups])].slice(
        0,
        limits.groupsPerAccount,
      );
      skipped.push({ row, reason: `Shares the address of row ${earlier.row}` });
    } else {
      contacts.set(addressOf(person), person);
      if (phone) byNumber.set(phone, person);
    }
  }

  // An address is kept while anyone who shares it, such as a widow, is still in the parish.
  const deceased = [...addresses.deceased].filter((email) => !addresses.livingAdult.has(email));
  const gone = [...addresses.gone].filter((address) => !contacts.has(address));

  return {
    contacts: packList(contacts.values()),
    unsubscribed: packList(addresses.unsubscribed),
    deceased: packList(deceased),
    gone: packList(new Set([...gone, ...deceased])),
    skipped: packList(skipped),
    leftOut: packList(leftOut),
  };
}

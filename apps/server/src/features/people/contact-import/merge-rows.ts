import { limits } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { type PackedList, packList } from '../../../files/packed-list';
import type { GatheredRows, ListedContact } from './gather-rows';
import type { LeftOut } from './read-row';

export interface ContactList {
  /** Each address that may be mailed, once. */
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

  for (const person of people) {
    const { row, email, groups } = person;
    const earlier = contacts.get(email);

    if (addresses.unsubscribed.has(email)) {
      skipped.push({ row, reason: 'Unsubscribed' });
    } else if (earlier) {
      earlier.groups = [...new Set([...earlier.groups, ...groups])].slice(
        0,
        limits.groupsPerAccount,
      );
      skipped.push({ row, reason: `Shares the address of row ${earlier.row}` });
    } else {
      contacts.set(email, person);
    }
  }

  // An address is kept while anyone who shares it, such as a widow, is still in the parish.
  const deceased = [...addresses.deceased].filter((email) => !addresses.livingAdult.has(email));
  const gone = [...addresses.gone].filter((email) => !contacts.has(email));

  return {
    contacts: packList(contacts.values()),
    unsubscribed: packList(addresses.unsubscribed),
    deceased: packList(deceased),
    gone: packList(new Set([...gone, ...deceased])),
    skipped: packList(skipped),
    leftOut: packList(leftOut),
  };
}

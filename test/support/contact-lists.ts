import type { ColumnCorrection } from '@parish/contract/office';
import { readContacts } from '@parish/server/features/people/contact-import/read-contacts';
import { unpackList } from '@parish/server/files/packed-list';

/** Runs the contact reader in this process, for a parish that has no groups. */
export async function readContactList(file: Blob, corrections: ColumnCorrection[] = []) {
  const { list, ...reading } = await readContacts(
    new Uint8Array(await file.arrayBuffer()),
    { today: '2027-01-07', country: 'US', groupKeys: new Set() },
    corrections,
  );
  const contacts = list && (await unpackList(list.contacts));

  return {
    ...reading,
    contacts,
    emails: contacts?.map(({ email }) => email),
    unsubscribed: list && (await unpackList(list.unsubscribed)),
    deceased: list && (await unpackList(list.deceased)),
    skipped: list && (await unpackList(list.skipped)),
    leftOut: list && (await unpackList(list.leftOut)),
  };
}

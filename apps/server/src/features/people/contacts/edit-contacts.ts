import type { Contact, ContactDetails, ContactEdit, NewContact } from '@parish/contract/office';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { readAddress } from '../codes/address';
import { checkRoomForContact } from '../lists/contact-limit';
import {
  addContacts,
  listForWholeParish,
  readdressContact,
  removeContacts,
} from '../lists/contact-rows';
import { getContact, loadContacts } from './contacts';

export function enterContact(
  context: Context,
  author: Author,
  parishId: string,
  { id, ...typed }: NewContact,
): Promise<Contact> {
  return changeParish(context, parishId, async (transaction) => {
    // The first reply was lost, and the form may have been corrected since.
    const [existing] = await loadContacts(transaction, parishId, [id]);
    if (existing) return editContact(transaction, author, parishId, id, { ...typed, version: 1 });

    const emails = typed.email ? [typed.email] : [];
    const [groupMember] = await listForWholeParish(transaction, parishId, emails, 'entered');
    if (groupMember) {
      const edit = {
        ...typed,
        phone: typed.phone ?? groupMember.phone,
        version: groupMember.version,
      };
      return editContact(transaction, author, parishId, groupMember.id, edit);
    }

    const details = { ...typed, phone: readPhone(transaction, typed.phone) };
    await checkAddressFree(transaction, parishId, id, details);
    await checkRoomForContact(transaction, parishId);

    const [added] = await addContacts(transaction, parishId, [{ id, ...details }], 'entered');
    if (!added) throw new Refusal('conflict', 'This contact’s id or address is already in use');

    await recordActivity(transaction, author, { parishId, action: 'added a contact' });
    return getContact(transaction, parishId, id);
  });
}

export function editContact(
  context: Context,
  author: Author,
  parishId: string,
  id: string,
  edit: ContactEdit,
): Promise<Contact> {
  return changeParish(context, parishId, async (transaction) => {
    const current = await getContact(transaction, parishId, id);
    const { name, email } = edit;

    // An imported number may be one that could not be entered, such as a foreign one.
    const phone = edit.phone === current.phone ? edit.phone : readPhone(transaction, edit.phone);
    const isReaddressed = email !== current.email || phone !== current.phone;

    // This comes before the version, so that a request repeated after a lost reply succeeds.
    if (name === current.name && !isReaddressed) return current;

    if (edit.version !== current.version) {
      throw new Refusal('edited_meanwhile', 'Someone else has just changed this contact');
    }

    if (isReaddressed) {
      await checkAddressFree(transaction, parishId, id, { name, email, phone });
      await readdressContact(transaction, id, { email, phone });
    }
    await transaction.db.updateTable('contacts').set({ name }).where('id', '=', id).execute();

    await recordActivity(transaction, author, { parishId, action: 'corrected a contact' });
    return getContact(transaction, parishId, id);
  });
}

/** An unsubscribe outlives the contact, so that removing and importing again does not undo it. */
export function removeContact(
  context: Context,
  author: Author,
  parishId: string,
  id: string,
): Promise<void> {
  return changeParish(context, parishId, async (transaction) => {
    const removed = await removeContacts(transaction, parishId, [id]);
    if (removed === 0) return;

    await recordActivity(transaction, author, { parishId, action: 'removed a contact' });
  });
}

function readPhone(context: Context, phone: string | null): string | null {
  return phone && readAddress(context, { phone }).address;
}

/** A couple may share a number, so a contact with an email address is told apart by that alone. */
async function checkAddressFree(
  { db }: Context,
  parishId: string,
  id: string,
  { email, phone }: ContactDetails,
) {
  const field = email ? 'email' : 'phone';

  const other = await db
    .selectFrom('contacts')
    .select('name')
    .where('parishId', '=', parishId)
    .where(field, '=', email ?? phone)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!other) return;

  const holder = other.name ? `another contact, ${other.name}` : 'another contact';
  throw new Refusal('address_taken', `The ${field} already belongs to ${holder}`);
}

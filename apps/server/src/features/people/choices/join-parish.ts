import type { Language } from '@parish/liturgy/vocabulary';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import type { Address } from '../codes/address';
import { backfillInbox } from '../lists/backfill-inbox';
import { checkRoomForContact } from '../lists/contact-limit';
import { addContacts, listForWholeParish, passContactTo } from '../lists/contact-rows';
import { provedEmail } from '../lists/dead-addresses';
import { reserveUsers } from '../lists/reserve-users';
import { chooseChannels } from './choose-channels';

interface Newcomer extends Address {
  /** Empty if they gave none. */
  name: string;
  language: Language;
  source: 'join-page' | 'text';
}

/**
 * Puts an address that its owner has just proved on a parish's list, and resolves to their user id.
 * Joining by email is a yes to the parish's email. Texts need an agreement of their own.
 */
export function joinParish(context: Context, parishId: string, newcomer: Newcomer) {
  return inTransaction(context, async (transaction) => {
    const userId = await describeUser(transaction, newcomer);
    await listAsContact(transaction, parishId, newcomer);
    await passContactTo(transaction, userId, parishId, newcomer.address);
    await backfillInbox(transaction, userId, parishId);

    if (newcomer.kind === 'email') {
      await listForWholeParish(transaction, parishId, [newcomer.address], newcomer.source);
      await chooseChannels(transaction, userId, { parishId, groupId: null }, { email: true });
    }

    return userId;
  });
}

/** Someone who has signed in keeps the name and language of their account. */
async function describeUser(transaction: Context, { kind, address, name, language }: Newcomer) {
  await reserveUsers(transaction, kind, [address]);

  const { id } = await transaction.db
    .updateTable('users')
    .set({
      displayName: sql`coalesce(display_name, nullif(${name}, ''))`,
      language: sql`case when has_signed_in then language else ${language} end`,
      ...(kind === 'email' && provedEmail(transaction)),
    })
    .where(kind, '=', address)
    .returning('id')
    .executeTakeFirstOrThrow();

  return id;
}

async function listAsContact(transaction: Context, parishId: string, newcomer: Newcomer) {
  const { db } = transaction;
  const { kind, address, name, source } = newcomer;

  const listed = await db
    .updateTable('contacts')
    .set({ name: sql`coalesce(nullif(name, ''), ${name})` })
    .where('parishId', '=', parishId)
    .where(kind, '=', address)
    .returning('id')
    .executeTakeFirst();
  if (listed) return;

  await checkRoomForContact(transaction, parishId);

  const contact = { name, email: null, phone: null, [kind]: address };
  await addContacts(transaction, parishId, [contact], source);
}

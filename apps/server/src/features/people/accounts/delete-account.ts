import { sql } from 'kysely';
import { markSessionsDeleted } from '../../../auth/deleted-sessions';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { listDeletions, recordDeletion } from '../../../gateways/deletion-records';
import { hashAddress } from '../codes/address';
import {
  endChallenges,
  findChallengeByCode,
  spendChallenge,
  type CodeProof,
} from '../codes/challenges';
import { withdrawAddress } from '../lists/withdrawn-addresses';
import { eraseContacts } from './erase-contacts';

export function deleteAccount(context: Context, userId: string): Promise<void> {
  return inTransaction(context, (transaction) => erase(transaction, userId));
}

/** Resolves to whether the address to which the code went had an account. */
export async function deleteAccountByCode(context: Context, proof: CodeProof): Promise<boolean> {
  const challenge = await findChallengeByCode(context, { purpose: 'delete-account' }, proof);

  return inTransaction(context, async (transaction) => {
    await spendChallenge(transaction, challenge);

    const user = await transaction.db
      .selectFrom('users')
      .select('id')
      .where(challenge.kind, '=', challenge.address)
      .executeTakeFirst();

    if (user) await erase(transaction, user.id);
    return user !== undefined;
  });
}

/** Deletes the accounts that a restored backup brought back, and resolves to their number. */
export async function repeatAccountDeletions(context: Context): Promise<number> {
  const { db, imageStore } = context;

  // By id and never by address, since the owner may have signed up again.
  const users = await db
    .selectFrom('users')
    .select('id')
    .where(hashOf('id'), '=', anyOf(await listDeletions(imageStore, 'accounts')))
    .execute();
  for (const { id } of users) await deleteAccount(context, id);

  for (const addressHash of await listDeletions(imageStore, 'addresses')) {
    await withdrawAddress(context, addressHash);
  }

  return users.length;
}

/** Foreign keys delete the user's own rows, and set their id to null in the parish's records. */
async function erase(transaction: Context, userId: string): Promise<void> {
  const { db, imageStore } = transaction;

  await db.updateTable('challenges').set({ address: null }).where('askedBy', '=', userId).execute();

  // The lock keeps a concurrent message from adding rows for this user.
  const user = await db
    .selectFrom('users')
    .select(['email', 'phone'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  const idHashes = await listIdHashes(transaction, userId);
  const listedEmails = await eraseContacts(transaction, userId);

  await leaveOnlyCounts(transaction, userId);
  await markSessionsDeleted(transaction, userId);
  await db.deleteFrom('users').where('id', '=', userId).execute();

  for (const address of new Set([user?.email, user?.phone, ...listedEmails])) {
    if (!address) continue;
    const addressHash = hashAddress(transaction, address);

    await endChallenges(transaction, address);
    await withdrawAddress(transaction, addressHash);
    await recordDeletion(imageStore, 'addresses', addressHash);
  }

  // Before the commit, so that a deletion which cannot be recorded fails.
  for (const idHash of idHashes) await recordDeletion(imageStore, 'accounts', idHash);
}

/** The accounts that were folded into this one count too, since a backup may hold them apart. */
async function listIdHashes({ db }: Context, userId: string): Promise<string[]> {
  const own = db.selectFrom('users').select(hashOf('id').as('hash')).where('id', '=', userId);
  const rows = await db
    .selectFrom('foldedAccounts')
    .select(hashOf('formerId').as('hash'))
    .where('userId', '=', userId)
    .unionAll(own)
    .execute();

  return rows.map(({ hash }) => hash);
}

/** An id is random, so its hash needs no key, and still matches after SECRET_KEY is changed. */
function hashOf(column: 'id' | 'formerId') {
  return sql<string>`encode(sha256(convert_to(${sql.ref(column)}, 'utf8')), 'hex')`;
}

/**
 * A message's counts need only whether it arrived and was read. A time or a provider's id could be
 * matched with a log, and a batch number gives away a position in the parish's list.
 */
async function leaveOnlyCounts({ db }: Context, userId: string): Promise<void> {
  await db
    .updateTable('inbox')
    .set({ readAt: new Date(0) })
    .where('userId', '=', userId)
    .where('readAt', 'is not', null)
    .execute();

  await db
    .updateTable('deliveries')
    .set({ reason: null, failure: null, attempts: 0, setbacks: 0, batch: 0 })
    .set({ dueAt: null, claimedBy: null })
    .where('userId', '=', userId)
    .execute();
}

import type { AddressProof } from '@parish/contract';
import type { Selectable } from 'kysely';
import pg from 'pg';
import { refuseReviewer } from '../../../auth/reviewer';
import { endOtherSessions, type Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import type { AddressKind, Users } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { findChallengeByCode, spendChallenge } from '../codes/challenges';
import { makeContactMember } from '../contacts/become-member';
import { provedEmail } from '../lists/dead-addresses';
import { changeAccount, type Account } from './change-account';
import { foldAccount } from './fold-account';
import { giveUpAddress } from './give-up-address';

const otherKind = { email: 'phone', phone: 'email' } as const;

const uniqueViolation = '23505';

/** Gives the user the address to which the code went, in place of any other of its kind. */
export async function verifyAddress(
  context: Context,
  caller: Caller,
  { fold = false, ...proof }: AddressProof,
): Promise<void> {
  const { userId } = caller;
  const scope = { purpose: 'add-address', askedBy: userId } as const;
  const challenge = await findChallengeByCode(context, scope, proof);
  const { kind, address } = challenge;

  await changeAccount(context, userId, async (transaction, account) => {
    refuseReviewer(account.email);
    await spendChallenge(transaction, challenge);

    const holder = await transaction.db
      .selectFrom('users')
      .selectAll()
      .where(kind, '=', address)
      .where('id', '!=', userId)
      .forUpdate()
      .executeTakeFirst();

    if (holder?.hasSignedIn) checkFolding(holder, account, kind, fold);
    if (holder) {
      await makeContactMember(transaction, challenge);
      await foldAccount(transaction, holder, userId);
    }

    await transaction.db
      .updateTable('users')
      .set(kind === 'email' ? { email: address, ...provedEmail(context) } : { phone: address })
      .where('id', '=', userId)
      .execute()
      .catch(refuseIfTakenMeanwhile);

    const former = account[kind];
    if (former && former !== address) {
      await giveUpAddress(transaction, userId, { kind, address: former });
      await endOtherSessions(transaction, caller);
    }
  });
}

export function removeAddress(context: Context, caller: Caller, kind: AddressKind): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const hadOne = await takeAddressOff(transaction, caller.userId, kind);

    if (hadOne) await endOtherSessions(transaction, caller);
  });
}

/** Resolves to whether the account had such an address. */
export function takeAddressOff(context: Context, userId: string, kind: AddressKind) {
  return changeAccount(context, userId, async (transaction, account) => {
    const { db } = transaction;
    const address = account[kind];
    if (!address) return false;

    if (!account[otherKind[kind]]) {
      throw new Refusal('last_address', 'You need an email address or a phone to sign in');
    }

    await db.updateTable('users').set(kind, null).where('id', '=', userId).execute();
    await giveUpAddress(transaction, userId, { kind, address });

    // A number that is added later must not get texts without being asked.
    if (kind === 'phone') {
      for (const table of ['parishChoices', 'groupChoices'] as const) {
        await db
          .updateTable(table)
          .set({ sms: null })
          .where('userId', '=', userId)
          .where('sms', '=', true)
          .execute();
      }
    }
    return true;
  });
}

/** Two accounts fold only where one has just an email address and the other just a phone. */
function checkFolding(
  holder: Selectable<Users>,
  account: Account,
  kind: AddressKind,
  hasAgreed: boolean,
): void {
  if (holder[otherKind[kind]] || account[kind]) throw addressTaken();

  if (!hasAgreed) {
    throw new Refusal('can_fold', 'This address has its own account, which can join this one');
  }
}

function refuseIfTakenMeanwhile(error: unknown): never {
  const isTaken = error instanceof pg.DatabaseError && error.code === uniqueViolation;
  throw isTaken ? addressTaken() : error;
}

function addressTaken(): Refusal {
  return new Refusal('address_taken', 'This address belongs to another account');
}

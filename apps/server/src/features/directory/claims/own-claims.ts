import { limits, type Claim, type NewClaim } from '@parish/contract';
import type { Selectable } from 'kysely';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import type { Claims } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { changeParish } from '../../parishes/details/change-parish';

/** Claiming again updates a pending claim, or replaces one that was decided. */
export async function claimParish(
  context: Context,
  { userId, role }: Pick<Caller, 'userId' | 'role'>,
  parishId: string,
  { name, position, phone }: NewClaim,
): Promise<Claim> {
  if (role === 'admin') throw new Refusal('conflict', 'You are already an admin of this parish');

  return changeParish(context, parishId, async (transaction) => {
    const { db, clock } = transaction;
    await checkRoomForClaim(transaction, userId, parishId);

    // The new claim gets a new id, so that repeating the old approval cannot approve it.
    await db
      .deleteFrom('claims')
      .where('userId', '=', userId)
      .where('parishId', '=', parishId)
      .where('status', '!=', 'waiting')
      .execute();

    const claim = await db
      .insertInto('claims')
      .values({ userId, parishId, name, position, phone, claimedAt: clock.now() })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'parishId']).doUpdateSet({ name, position, phone }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();

    return toClaim(claim);
  });
}

export async function listOwnClaims({ db }: Context, userId: string): Promise<Claim[]> {
  const claims = await db
    .selectFrom('claims')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('claimedAt', 'desc')
    .execute();

  return claims.map(toClaim);
}

export function toClaim(claim: Selectable<Claims>): Claim {
  const { id, parishId, name, position, phone, status, claimedAt } = claim;

  return { id, parishId, name, position, phone, status, claimedAt: claimedAt.toISOString() };
}

async function checkRoomForClaim(transaction: Context, userId: string, parishId: string) {
  await takeAdvisoryLock(transaction.db, `claims of ${userId}`);

  const waiting = transaction.db.selectFrom('claims').select('id').where('status', '=', 'waiting');

  const own = await waiting
    .where('userId', '=', userId)
    .where('parishId', '!=', parishId)
    .execute();
  if (own.length >= limits.waitingClaimsPerAccount) {
    throw new Refusal('too_often', `You already have ${own.length} claims waiting for an answer`);
  }

  const rivals = await waiting
    .where('parishId', '=', parishId)
    .where('userId', '!=', userId)
    .execute();
  if (rivals.length >= limits.waitingClaimsPerParish) {
    throw new Refusal('too_often', 'Too many claims to this parish are waiting. Try again later');
  }
}

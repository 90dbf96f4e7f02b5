import type { Session, SignInProof, SignInQuery } from '@parish/contract';
import { sql } from 'kysely';
import { startSession } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { getUser } from '../accounts/profile';
import {
  findChallengeByCode,
  findChallengeByLink,
  spendAllChallenges,
  type Challenge,
} from '../codes/challenges';
import { makeContactMember } from '../contacts/become-member';
import { provedEmail } from '../lists/dead-addresses';

export async function signIn(
  context: Context,
  proof: SignInProof,
  { client }: SignInQuery,
): Promise<Session> {
  const challenge =
    'linkToken' in proof
      ? await findChallengeByLink(context, proof.linkToken)
      : await findChallengeByCode(context, { purpose: 'sign-in' }, proof);

  return inTransaction(context, async (transaction) => {
    await spendAllChallenges(transaction, challenge);
    await makeContactMember(transaction, challenge);
    const userId = await claimAccount(transaction, challenge);

    return {
      token: await startSession(transaction, userId, { isOffice: client === 'office' }),
      user: await getUser(transaction, userId),
    };
  });
}

/** Finds or makes the address's account. A first sign-in also sets its language. */
async function claimAccount(context: Context, { kind, address, language }: Challenge) {
  const { db, clock } = context;
  const proof = kind === 'email' ? provedEmail(context) : {};

  const { id } = await db
    .insertInto('users')
    .values({ [kind]: address, language, hasSignedIn: true, createdAt: clock.now(), ...proof })
    .onConflict((conflict) =>
      conflict.column(kind).doUpdateSet({
        hasSignedIn: true,
        ...proof,
        language: sql`case when users.has_signed_in then users.language else excluded.language end`,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

// A challenge is a code sent to an address. Whoever returns it has proved that the address is theirs.
import { randomInt, randomUUID } from 'node:crypto';
import type { NotNull } from 'kysely';
import { createToken, hashToken, hashWithKey } from '../../../auth/tokens';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import { inTransaction } from '../../../db/in-transaction';
import type { ChallengePurpose, UserLanguage } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { hashAddress, type Address } from './address';
import {
  checkCodesAsked,
  checkNetworkShare,
  checkSmsCeiling,
  checkWrongCodes,
} from './challenge-limits';

const minutesToAnswer = 10;
const wrongCodesAllowed = 5;

/** A code is valid only for its purpose and, if a signed-in user asked for it, only for them. */
export interface ChallengeScope {
  purpose: ChallengePurpose;
  askedBy?: string;
}

export interface Challenge extends Address {
  id: string;
  language: UserLanguage;
}

export interface ChallengeRequest extends ChallengeScope, Address {
  language: UserLanguage;
  networkHash: string;
}

export interface CodeProof {
  challengeId: string;
  code: string;
}

/** Resolves to the secrets to send, of which only hashes are stored. */
export async function openChallenge(
  context: Context,
  challenge: ChallengeRequest,
  code = randomCode(),
) {
  const id = randomUUID();
  const hasLink = challenge.purpose === 'sign-in' && challenge.kind === 'email';
  const linkToken = hasLink ? createToken() : undefined;
  const addressHash = hashAddress(context, challenge.address);

  await inTransaction(context, async (transaction) => {
    await takeAdvisoryLock(transaction.db, addressHash);
    await checkCodesAsked(transaction, addressHash);
    // A link cannot be guessed, so a stranger's wrong codes need not keep its owner out.
    if (!hasLink) await checkWrongCodes(transaction, addressHash);
    if (challenge.kind === 'phone') await checkSmsCeiling(transaction);
    await checkNetworkShare(transaction, challenge.networkHash, challenge.kind);

    await transaction.db
      .insertInto('challenges')
      .values({
        ...challenge,
        id,
        addressHash,
        codeHash: hashCode(context, { challengeId: id, code }),
        linkTokenHash: linkToken && hashToken(linkToken),
        createdAt: context.clock.now(),
      })
      .execute();
  });

  return { id, code, linkToken };
}

/** Leaves the challenge open. Call it outside a transaction, so a wrong code stays counted. */
export async function findChallengeByCode(
  context: Context,
  { purpose, askedBy }: ChallengeScope,
  proof: CodeProof,
): Promise<Challenge> {
  const challenge = await inTransaction(context, async (transaction) => {
    const open = await selectOpenChallenges(transaction)
      .where('id', '=', proof.challengeId)
      .where('purpose', '=', purpose)
      .where('askedBy', 'is not distinct from', askedBy ?? null)
      .forUpdate()
      .executeTakeFirstOrThrow(expired);

    await takeAdvisoryLock(transaction.db, open.addressHash);
    await checkWrongCodes(transaction, open.addressHash);
    if (open.codeHash === hashCode(context, proof)) return open;

    await transaction.db
      .updateTable('challenges')
      .set({ wrongCodes: open.wrongCodes + 1 })
      .where('id', '=', open.id)
      .execute();
    return undefined;
  });

  if (!challenge) throw new Refusal('wrong_code', 'That code is not right');
  return challenge;
}

export function findChallengeByLink(context: Context, linkToken: string): Promise<Challenge> {
  return selectOpenChallenges(context)
    .where('linkTokenHash', '=', hashToken(linkToken))
    .executeTakeFirstOrThrow(expired);
}

/** Call it in the transaction that does what the challenge allows, so that a refusal undoes it. */
export async function spendChallenge({ db }: Context, { id }: Challenge): Promise<void> {
  await db
    .updateTable('challenges')
    .set({ address: null })
    .where('id', '=', id)
    .where('address', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(expired);
}

/** The same, and every other code and link that was sent to its address ends too. */
export async function spendAllChallenges(
  context: Context,
  { id, address }: Challenge,
): Promise<void> {
  const endedIds = await endChallenges(context, address);

  if (!endedIds.includes(id)) throw expired();
}

/** Ends every code and link that was sent to an address, and gives their challenges' ids. */
export async function endChallenges(context: Context, address: string): Promise<string[]> {
  const ended = await context.db
    .updateTable('challenges')
    .set({ address: null })
    .where('addressHash', '=', hashAddress(context, address))
    .where('address', 'is not', null)
    .returning('id')
    .execute();

  return ended.map(({ id }) => id);
}

/** For a code that could not be sent, so that it counts against no limit. */
export async function discardChallenge({ db }: Context, id: string): Promise<void> {
  await db.deleteFrom('challenges').where('id', '=', id).execute();
}

function selectOpenChallenges(context: Context) {
  return context.db
    .selectFrom('challenges')
    .selectAll()
    .where('address', 'is not', null)
    .where('wrongCodes', '<', wrongCodesAllowed)
    .where('createdAt', '>', minutesAgo(context.clock, minutesToAnswer))
    .$narrowType<{ address: NotNull }>();
}

function randomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

function hashCode({ settings }: Context, { challengeId, code }: CodeProof): string {
  return hashWithKey(settings.SECRET_KEY, `code ${challengeId} ${code}`);
}

const expired = () =>
  new Refusal('code_expired', 'That code or link has expired. Ask for a new one');

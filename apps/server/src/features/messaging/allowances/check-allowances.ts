import {
  type Addressing,
  allowanceDays,
  type AllowanceProblem,
  type Audience,
  type Channel,
} from '@parish/contract';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { availableChannels } from '../channels/available-channels';
import { checkAudiences, selectAudience, type Sender } from '../delivery/audience';
import { countRecentTexts, loadAllowance, selectRecentCopies } from './allowances';

/** Those of a message's audiences that are in one parish. There is at least one. */
interface Share {
  parishId: string;
  audiences: Audience[];
}

export async function listAllowanceProblems(
  context: Context,
  sender: Sender,
  parishId: string,
  addressing: Addressing,
): Promise<AllowanceProblem[]> {
  const audiences = await checkAudiences(context, sender, parishId, addressing);
  const problems = [];

  for (const share of byParish(audiences)) {
    const problem = await findProblem(context, share);
    if (problem) problems.push(problem);
  }
  return problems;
}

/**
 * Refuses a message that would email too many people, and resolves to the ids of the parishes whose
 * texts are used up. Call it after `beginSending`, whose lock makes the next send count this one.
 */
export async function checkAllowances(transaction: Context, audiences: Audience[]) {
  const outOfTexts = new Set<string>();

  for (const share of byParish(audiences)) {
    const problem = await findProblem(transaction, share);
    if (problem?.kind === 'too_many_contacts') throw tooManyContacts(problem);
    if (problem?.kind === 'no_texts') outOfTexts.add(share.parishId);
  }
  return outOfTexts;
}

function byParish(audiences: Audience[]): Share[] {
  const parishIds = [...new Set(audiences.map(({ parishId }) => parishId))];

  return parishIds.map((parishId) => ({
    parishId,
    audiences: audiences.filter((audience) => audience.parishId === parishId),
  }));
}

function tooManyContacts({ parishName, contactsAllowed, publisher }: AllowanceProblem) {
  const most = contactsAllowed.toLocaleString('en-US');
  const whom = publisher ? `the publisher (${publisher})` : 'the publisher';

  return new Refusal(
    'over_allowance',
    `Nothing was sent. ${parishName} may email ${most} different people in ${allowanceDays} days, and this message would pass that. Ask ${whom} to raise the allowance.`,
  );
}

async function findProblem(context: Context, share: Share): Promise<AllowanceProblem | undefined> {
  const { parishId } = share;
  const { parishName, allowed } = await loadAllowance(context, parishId);
  const publisher = context.settings.OPERATOR ?? null;

  const kind =
    (await findEmailProblem(context, share, allowed.contacts)) ??
    (await findTextProblem(context, share, allowed.texts));

  return kind && { kind, parishId, parishName, contactsAllowed: allowed.contacts, publisher };
}

// Everyone who was mailed lately counts, so it is no use to split a list or to swap it for another.
async function findEmailProblem(context: Context, share: Share, allowed: number) {
  const { db } = context;
  const reached = selectReached(context, share, 'email');
  const mailed = selectRecentCopies(context, share.parishId, 'email').union(reached);

  const people = await countRows(db.selectFrom(mailed.as('mailed')));
  if (people <= allowed) return undefined;

  const emails = await countRows(db.selectFrom(reached.as('reached')));
  return emails > 0 ? 'too_many_contacts' : undefined;
}

// The message that crosses the line goes whole, so that a cancellation does not reach only half.
async function findTextProblem(context: Context, share: Share, allowed: number) {
  const reached = selectReached(context, share, 'sms');
  const texts = await countRows(context.db.selectFrom(reached.as('reached')));
  if (texts === 0) return undefined;

  const used = await countRecentTexts(context, share.parishId);
  if (used >= allowed) return 'no_texts';

  return used + texts >= allowed ? 'last_texts' : undefined;
}

function selectReached(context: Context, { audiences }: Share, channel: Channel) {
  const { db } = context;

  const lists = audiences.map((audience) =>
    db
      .selectFrom(selectAudience(db, audience).as('audience'))
      .select('userId')
      .where(channel, '=', true)
      .where((eb) => eb.lit(availableChannels(context)[channel])),
  );

  return lists.reduce((all, list) => all.union(list));
}

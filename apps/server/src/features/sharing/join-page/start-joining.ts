import { Email } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { hashWithKey } from '../../../auth/tokens';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { inTurn } from '../../../db/in-turn';
import { readAddress, type Address } from '../../people/codes/address';
import { sendCode, type Requester } from '../../people/codes/send-code';
import { kindOf, type TypedDetails } from './details';
import { checkOpen, type Invitation } from './invitation';
import { getJoinForm, selectJoinForm, type JoinForm } from './join-forms';

interface Visitor {
  requester: Requester;
  language: Language;
}

type SentCodes = Pick<JoinForm, 'challengeIds' | 'codeSentAt'>;

/** A second press within this time is taken for a double tap. */
const minutesBetweenCodes = 0.5;

/** A double tap's second request waits for the first, which may be queueing to send its code. */
const longestWaitInMilliseconds = 60_000;

/** Sends a code and keeps the details. Resolves to the form's id. It never looks at accounts. */
export async function startJoining(
  context: Context,
  visitor: Visitor,
  invitation: Invitation,
  typed: TypedDetails,
): Promise<string> {
  checkOpen(invitation);

  const parishId = invitation.parish.id;
  const address = readAddress(
    context,
    kindOf(typed) === 'email' ? { email: Email.parse(typed.email) } : { phone: typed.phone },
  );
  const identity = JSON.stringify(['join form', typed.nonce, parishId, address.address]);
  const id = hashWithKey(context.settings.SECRET_KEY, identity);

  await inTurn(id, longestWaitInMilliseconds, async () => {
    const earlier = await selectJoinForm(context, id).executeTakeFirst();
    const codes = await sendCodeUnlessJustSent(context, visitor, address, earlier);
    const details = { ...codes, name: typed.name, groupIds: typed.groupId, userId: null };

    await context.db
      .insertInto('joinForms')
      .values({ id, parishId, ...address, ...details })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
      .execute();
  });

  return id;
}

export function resendCode(context: Context, visitor: Visitor, id: string): Promise<void> {
  return inTurn(id, longestWaitInMilliseconds, async () => {
    const form = await getJoinForm(context, id);
    const codes = await sendCodeUnlessJustSent(context, visitor, form, form);

    await context.db.updateTable('joinForms').set(codes).where('id', '=', id).execute();
  });
}

async function sendCodeUnlessJustSent(
  context: Context,
  { requester, language }: Visitor,
  { kind, address }: Address,
  earlier: SentCodes | undefined,
): Promise<SentCodes> {
  if (earlier && earlier.codeSentAt > minutesAgo(context.clock, minutesBetweenCodes)) {
    return { challengeIds: earlier.challengeIds, codeSentAt: earlier.codeSentAt };
  }

  const request = { [kind]: address, language };
  const { challengeId } = await sendCode(context, requester, { purpose: 'join' }, request);

  // The code before stays good, since it may only be late. A wrong guess counts against each.
  const previous = earlier?.challengeIds.slice(0, 1) ?? [];
  return { challengeIds: [challengeId, ...previous], codeSentAt: context.clock.now() };
}

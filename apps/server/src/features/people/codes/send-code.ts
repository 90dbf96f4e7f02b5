import type { NewChallenge } from '@parish/contract';
import type { z } from 'zod';
import type { Context } from '../../../context';
import type { Outcome } from '../../../gateways/outcome';
import { Refusal } from '../../../refusal';
import { readAddress, type Address } from './address';
import { discardChallenge, openChallenge, type ChallengeScope } from './challenges';
import { writeCodeMail, writeCodeText, type CodeNotice } from './code-notice';

/** Five codes each for 500 people on the church's Wi-Fi. */
export const codesPerNetwork = { max: 2_500, timeWindow: 10 * 60_000 };

/**
 * Sends at once, since a queue would have to store the code. It never looks at accounts, so
 * neither its reply nor its timing tells whether the address has one.
 */
export async function sendCode(
  context: Context,
  scope: ChallengeScope,
  { language, ...typed }: z.output<typeof NewChallenge>,
): Promise<{ challengeId: string }> {
  const address = readAddress(context, typed);
  const send = senderFor(context, address);

  const { id, ...secrets } = await openChallenge(context, { ...scope, ...address, language });
  const outcome = await send({
    to: address.address,
    purpose: scope.purpose,
    language,
    ...secrets,
  });
  if (outcome.status === 'accepted') return { challengeId: id };

  await discardChallenge(context, id);
  context.log.warn({ kind: address.kind, reason: outcome.reason }, 'a code was not sent');
  throw outcome.status === 'refused'
    ? new Refusal('address_refused', 'A code cannot be delivered there. Check the address')
    : new Refusal('unavailable', 'The code could not be sent just now. Try again');
}

function senderFor(
  { mailer, smsSender, settings }: Context,
  { kind }: Address,
): (notice: CodeNotice) => Promise<Outcome> {
  if (kind === 'email' && mailer) {
    return (notice) => mailer.send(writeCodeMail(notice, settings.PUBLIC_URL));
  }
  if (kind === 'phone' && smsSender) {
    return (notice) => smsSender.send(writeCodeText(notice));
  }
  throw new Refusal('channel_off', `This server does not send codes by ${kind}`);
}

import { setTimeout } from 'node:timers/promises';
import type { NewChallenge } from '@parish/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { reviewerEmail } from '../../../auth/reviewer';
import type { Context } from '../../../context';
import type { AddressKind } from '../../../db/tables';
import type { Outcome } from '../../../gateways/outcome';
import { acceptConnectionsFirst } from '../../../http/accept-first';
import { createLane } from '../../../http/lane';
import { pauseChannel } from '../../../pacing/channel-faults';
import { Refusal } from '../../../refusal';
import { readAddress } from './address';
import {
  discardChallenge,
  openChallenge,
  type ChallengeRequest,
  type ChallengeScope,
} from './challenges';
import { writeCodeMail, writeCodeText, type CodeNotice } from './code-notice';
import { hashNetwork } from './network';

// As many places as the mailer has connections for codes, and room for the whole church's Wi-Fi to
// ask at once. Each process has its own connections, so the lanes need not be shared.
const laneLimits = { places: 4, queueLength: 500, waitSeconds: 50 };
const lanes = { email: createLane(laneLimits), phone: createLane(laneLimits) };

const whenThrottled = { tries: 80, millisecondsApart: 100, pauseSeconds: 1 };

/** The connection on which a code is asked for. A Fastify request is one. */
export interface Requester {
  ip: string;
  socket: { destroyed: boolean };
}

/**
 * The `onRequest` hook of a route that sends codes. Hundreds may be asked for at once, so networks
 * take turns even at having their requests read and checked.
 */
export function waitToBeRead(request: FastifyRequest): Promise<void> {
  return request.inLane('codeRequests', () => acceptConnectionsFirst(request.server.server));
}

/**
 * Sends before it replies, since a job would have to store the code. It never looks at accounts, so
 * neither its reply nor its timing tells whether the address has one.
 */
export async function sendCode(
  context: Context,
  requester: Requester,
  scope: ChallengeScope,
  { language, ...typed }: z.output<typeof NewChallenge>,
): Promise<{ challengeId: string }> {
  const address = readAddress(context, typed);
  const networkHash = hashNetwork(context, requester.ip);
  const applicant = { caller: networkHash, hasHungUp: () => requester.socket.destroyed };

  return lanes[address.kind](applicant, () =>
    openAndSend(context, { ...scope, ...address, language, networkHash }),
  );
}

async function openAndSend(context: Context, request: ChallengeRequest) {
  const { kind, address, purpose, language } = request;
  const send = senderFor(context, kind);

  const { REVIEWER_CODE } = context.settings;
  if (REVIEWER_CODE && address === reviewerEmail && purpose === 'sign-in') {
    const { id } = await openChallenge(context, request, REVIEWER_CODE);
    return { challengeId: id };
  }

  const { id, ...secrets } = await openChallenge(context, request);
  const notice = { to: address, purpose, language, ...secrets };
  const outcome = await sendAheadOfMessages(context, kind, () => send(notice));
  if (outcome.status === 'accepted') return { challengeId: id };

  await discardChallenge(context, id);
  context.log.warn({ kind, reason: outcome.reason }, 'a code was not sent');
  throw outcome.status === 'refused'
    ? new Refusal('address_refused', 'A code cannot be delivered there. Check the address')
    : new Refusal('unavailable', 'The code could not be sent just now. Try again');
}

/** A code that the provider throttles stops every worker's messages, and takes the room they leave. */
async function sendAheadOfMessages(
  context: Context,
  kind: AddressKind,
  send: () => Promise<Outcome>,
) {
  const channel = kind === 'email' ? 'email' : 'sms';

  for (let tries = 1; ; tries++) {
    const outcome = await send();
    const isThrottled = outcome.status === 'unavailable' && outcome.cause === 'throttled';
    if (!isThrottled || tries === whenThrottled.tries) return outcome;

    // Only once, so that a code that is always throttled does not keep messages waiting.
    if (tries === 1) await pauseChannel(context, channel, outcome, whenThrottled.pauseSeconds);
    await setTimeout(whenThrottled.millisecondsApart);
  }
}

function senderFor(
  { mailer, smsSender, settings }: Context,
  kind: AddressKind,
): (notice: CodeNotice) => Promise<Outcome> {
  if (kind === 'email' && mailer) {
    return (notice) => mailer.send(writeCodeMail(notice, settings.PUBLIC_URL));
  }
  if (kind === 'phone' && smsSender) {
    return (notice) => smsSender.send(writeCodeText(notice));
  }
  throw new Refusal('channel_off', `This server does not send codes by ${kind}`);
}

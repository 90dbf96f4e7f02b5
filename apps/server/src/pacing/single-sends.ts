// A mail, text or push to one person is a job of its own, which keeps its channel's pace too.
import type { Channel } from '@parish/contract';
import { fromKysely, type Job } from 'pg-boss';
import { minutesAgo } from '../clock';
import type { Context } from '../context';
import { inTransaction } from '../db/in-transaction';
import type { Outcome } from '../gateways/outcome';
import { adjustPace, asOwnFault, isRecipientsOwn, readPace, reserveSends } from './pace';

/** Part of a job's data. */
export interface SingleSend {
  /** Set once a fault of the channel has put the job off. */
  putOff?: { since: string; reason: string };
}

const secondsPutOff = 15;

const notYet: Outcome = { status: 'unavailable', cause: 'down', reason: 'The channel is waiting' };

/** Calls `send` only if the channel has room. */
export async function sendAtPace(
  context: Context,
  channel: Channel,
  { putOff }: SingleSend,
  send: () => Promise<Outcome>,
): Promise<Outcome> {
  const pace = await readPace(context, channel);
  if (pace !== 'full' && (await reserveSends(context, channel, 1)) === 0) return notYet;

  const outcome = await send();
  if (outcome.status !== 'accepted') context.log.warn({ channel, ...outcome }, 'a send did not go');

  if (isRecipientsOwn(outcome, putOff?.reason ?? null, pace)) return asOwnFault(outcome);

  await adjustPace(context, channel, pace, [outcome]);
  return outcome;
}

/**
 * Ends a job by its outcome. A fault of the channel replaces it with a later job, so that none of
 * its retries is spent, until it has waited longer than it is worth sending.
 */
export async function settleJob(
  context: Context,
  { id, name, data }: Job<SingleSend>,
  outcome: Outcome | undefined,
  hoursWorthSending: number,
): Promise<void> {
  const { clock, log } = context;
  if (outcome?.status === 'deferred') throw new Error('The provider asked us to try again later.');

  await inTransaction(context, async ({ db, jobs }) => {
    // A finished job would be kept for an hour, and some hold an address.
    await jobs.deleteJob(name, id, { db: fromKysely(db) });
    if (outcome?.status !== 'unavailable') return;

    const since = data.putOff?.since ?? clock.now().toISOString();
    if (new Date(since) < minutesAgo(clock, hoursWorthSending * 60)) {
      log.warn({ queue: name }, 'a job waited too long for its channel, and was dropped');
      return;
    }

    const later: SingleSend = { ...data, putOff: { since, reason: outcome.reason } };
    await jobs.send(name, later, { startAfter: secondsPutOff, db: fromKysely(db) });
  });
}

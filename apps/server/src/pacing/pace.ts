// Every send by a worker reads the pace, reserves its share, and reports what came of it.
import type { Channel } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { inTransaction } from '../db/in-transaction';
import type { Outcome } from '../gateways/outcome';
import { pauseChannel, selectChannelFaults } from './channel-faults';

/** `paused` is a slowed or probing channel whose next send is not yet due. */
export type Pace = 'full' | 'slowed' | 'probing' | 'paused';

const secondsBetweenProbes = 15;

// Each throttled send lowers the rate by one a second, so it settles where one send in twenty is.
const rateGainedPerSend = 1 / 20;
const lowestRate = 0.5;

export async function readPace(context: Context, channel: Channel): Promise<Pace> {
  const fault = await selectChannelFaults(context)
    .select('nextSendAt')
    .where('channel', '=', channel)
    .executeTakeFirst();

  if (!fault) return 'full';
  if (fault.nextSendAt > context.clock.now()) return 'paused';
  return fault.cause === 'throttled' ? 'slowed' : 'probing';
}

/** For a channel that is not at full pace. Resolves to how many of those wanted may go now. */
export function reserveSends(context: Context, channel: Channel, wanted: number): Promise<number> {
  return inTransaction(context, async (transaction) => {
    const fault = await selectChannelFaults(transaction)
      .select(['nextSendAt', 'perSecond'])
      .where('channel', '=', channel)
      .forUpdate()
      .executeTakeFirst();
    if (!fault) return wanted;

    const now = context.clock.now().getTime();
    if (fault.nextSendAt.getTime() > now) return 0;

    // A worker that comes late may make up for one second, and no more.
    const start = Math.max(fault.nextSendAt.getTime(), now - 1000);
    const gap = fault.cause === 'throttled' ? 1000 / fault.perSecond : secondsBetweenProbes * 1000;
    const count = Math.min(wanted, 1 + Math.floor((now - start) / gap));

    await transaction.db
      .updateTable('channelFaults')
      .set({ nextSendAt: new Date(start + count * gap) })
      .where('channel', '=', channel)
      .execute();
    return count;
  });
}

/** `pace` is the one at which these were sent. */
export async function adjustPace(
  context: Context,
  channel: Channel,
  pace: Pace,
  outcomes: Outcome[],
): Promise<void> {
  const { db, clock } = context;
  const accepted = outcomes.filter(({ status }) => status === 'accepted').length;
  const faults = outcomes.filter((outcome) => outcome.status === 'unavailable');
  const throttles = faults.filter(({ cause }) => cause === 'throttled');
  const [throttle] = throttles;
  const outage = faults.find(({ cause }) => cause !== 'throttled');

  if (outage && accepted === 0) {
    // The first probe comes soon, in case one recipient was the cause.
    await pauseChannel(context, channel, outage, pace === 'probing' ? secondsBetweenProbes : 1);
  } else if (pace === 'slowed') {
    const change = accepted * rateGainedPerSend - throttles.length;

    await db
      .updateTable('channelFaults')
      .set({ perSecond: sql`greatest(per_second + ${change}, ${lowestRate})` })
      .set(throttle ? { lastSeenAt: clock.now() } : {})
      .where('channel', '=', channel)
      .execute();
  } else if (throttle) {
    await pauseChannel(context, channel, throttle, 1);
  } else if (pace === 'probing') {
    await endProbe(context, channel, accepted > 0);
  }
}

/** A probe that met a bad address proves nothing, so another may go at once. */
async function endProbe({ db, clock }: Context, channel: Channel, wasAccepted: boolean) {
  if (wasAccepted) {
    await db.deleteFrom('channelFaults').where('channel', '=', channel).execute();
  } else {
    await db
      .updateTable('channelFaults')
      .set({ nextSendAt: clock.now() })
      .where('channel', '=', channel)
      .execute();
  }
}

/**
 * Some replies read as a fault of the channel but concern one recipient. That shows when the same
 * recipient gets the same reply again, while the channel has no such fault.
 */
export function isRecipientsOwn(outcome: Outcome, lastReason: string | null, pace: Pace): boolean {
  if (outcome.status !== 'unavailable' || outcome.isCertain) return false;
  if (outcome.reason !== lastReason) return false;

  return pace === 'full' || (pace === 'slowed' && outcome.cause !== 'throttled');
}

/** Only a rejection spends a try. Silence or throttling may yet prove to be the provider's. */
export function asOwnFault(outcome: Outcome): Outcome {
  const isRejection = outcome.status === 'unavailable' && outcome.cause === 'rejected';

  return isRejection ? { status: 'deferred', reason: outcome.reason } : outcome;
}

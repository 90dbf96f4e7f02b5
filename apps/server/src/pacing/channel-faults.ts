// A channel whose provider throttles us is slowed. One that is down, or rejects us, waits and sends
// one probe at a time. The fault is a row, so that every worker keeps the same pace.
import type { Channel } from '@parish/contract';
import { sql } from 'kysely';
import { secondsFromNow } from '../clock';
import type { Context } from '../context';
import type { ChannelFault } from '../gateways/outcome';

/** A first guess at a provider's limit, which its replies then correct. */
const firstPerSecond = 10;

const secondsUntilThrottleIsOver = 30;

/** The channels that are now slowed or waiting. */
export function selectChannelFaults({ db, clock }: Context) {
  const lately = secondsFromNow(clock, -secondsUntilThrottleIsOver);

  return db
    .selectFrom('channelFaults')
    .select(['channel', 'cause', 'reason', 'since', 'lastSeenAt'])
    .where((eb) => eb('cause', '!=', 'throttled').or('lastSeenAt', '>', lately));
}

/** Nothing but sign-in codes goes for at least so long. The channel is then slowed, or probes. */
export async function pauseChannel(
  context: Context,
  channel: Channel,
  { cause, reason }: ChannelFault,
  seconds: number,
): Promise<void> {
  const now = context.clock.now();
  const earlier = await selectChannelFaults(context)
    .select('perSecond')
    .where('channel', '=', channel)
    .executeTakeFirst();

  const fault = {
    cause,
    reason,
    since: earlier?.since ?? now,
    lastSeenAt: now,
    nextSendAt: secondsFromNow(context.clock, seconds),
    perSecond: earlier?.perSecond ?? firstPerSecond,
  };
  const nextSendAt = sql<Date>`greatest(channel_faults.next_send_at, excluded.next_send_at)`;

  await context.db
    .insertInto('channelFaults')
    .values({ channel, ...fault })
    .onConflict((conflict) => conflict.column('channel').doUpdateSet({ ...fault, nextSendAt }))
    .execute();
}

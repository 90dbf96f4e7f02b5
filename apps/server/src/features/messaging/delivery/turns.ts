// The rows of `deliveries` say what is left to send. A job only gives a worker a turn at a channel.
import { type Channel, channels } from '@parish/contract';
import type { Job } from 'pg-boss';
import { secondsFromNow } from '../../../clock';
import type { Context } from '../../../context';
import { queues } from '../../../jobs';
import { selectChannelFaults } from '../../../pacing/channel-faults';
import { readPace } from '../../../pacing/pace';
import { deliverBatch } from './deliver-batch';
import { claimBatch, hasDeliveriesDue, listClaimingJobIds, releaseClaims } from './claims';
import { queueTurns, turnsPerChannel, type Turn } from './queue-deliveries';

// A turn is short, so that channels share a worker, and one that is stopping soon has none left.
const longestTurn = { batches: 10, seconds: 1 };

export async function takeTurn(context: Context, job: Job<Turn>): Promise<void> {
  const { clock } = context;
  const { channel } = job.data;
  const endsAt = secondsFromNow(clock, longestTurn.seconds);

  // pg-boss runs a job again, under the same id, if it threw or its worker died.
  if (job.retryCount > 0) await releaseClaims(context, job.id);

  for (let count = 0; count < longestTurn.batches && clock.now() < endsAt; count++) {
    const pace = await readPace(context, channel);
    if (pace === 'paused') return;

    const batch = await claimBatch(context, {
      jobId: job.id,
      channel,
      isProbe: pace === 'probing',
    });
    if (!batch) return;

    await deliverBatch(context, batch, pace);
  }

  await queueTurns(context, channel, 1);
}

/** Queues turns for whatever has come due, such as a retry, or a channel whose pause is over. */
export async function wakeChannels(context: Context): Promise<void> {
  for (const channel of channels) await wakeChannel(context, channel);
}

/** Call it several times a second. A provider would throttle a second's share sent in one burst. */
export async function wakeSlowedChannels(context: Context): Promise<void> {
  const slowed = await selectChannelFaults(context).where('cause', '=', 'throttled').execute();

  for (const { channel } of slowed) await wakeChannel(context, channel);
}

async function wakeChannel(context: Context, channel: Channel): Promise<void> {
  if (!(await hasDeliveriesDue(context, channel))) return;

  const pace = await readPace(context, channel);
  if (pace === 'paused') return;

  const turns = await context.jobs.findJobs(queues.deliveries, { key: channel, queued: true });
  if (turns.some(({ state }) => state === 'created')) return;

  await queueTurns(context, channel, pace === 'full' ? turnsPerChannel : 1);
}

/**
 * A claim can outlast its job, as when a worker that was given up for dead claims again and then
 * dies. No retry would free it, and its people's later messages would wait behind it for ever.
 */
export async function releaseOrphanedClaims(context: Context): Promise<void> {
  for (const id of await listClaimingJobIds(context)) {
    const [job] = await context.jobs.findJobs(queues.deliveries, { id });

    if (job?.state !== 'active' && job?.state !== 'retry') await releaseClaims(context, id);
  }
}

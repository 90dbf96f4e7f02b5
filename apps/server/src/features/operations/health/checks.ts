import { z } from 'zod';
import type { Context } from '../../../context';
import { queues } from '../../../jobs';
import { selectChannelFaults } from '../../../pacing/channel-faults';
import { Refusal } from '../../../refusal';

export const Readiness = z.object({
  status: z.string(),
  channelFaults: z.array(
    z.object({
      channel: z.string(),
      state: z.enum(['slowed', 'waiting']),
      cause: z.string(),
      reason: z.string(),
      since: z.string(),
      lastSeenAt: z.string(),
    }),
  ),
});
type Readiness = z.infer<typeof Readiness>;

export const QueueDepths = z.object({
  queues: z.array(
    z.object({
      name: z.string(),
      waiting: z.int(),
      postponed: z.int(),
      running: z.int(),
      failed: z.int(),
      longestWaitSeconds: z.number(),
    }),
  ),
});
type QueueDepths = z.infer<typeof QueueDepths>;

/** pg-boss counts every few seconds, so asking costs no more when the queues are long. */
export async function getQueueDepths(context: Context): Promise<QueueDepths> {
  await checkReadiness(context);

  const counted = await context.jobs.getQueues(Object.values(queues));

  return {
    queues: counted.map((queue) => ({
      name: queue.name,
      waiting: queue.readyCount,
      postponed: queue.deferredCount,
      running: queue.activeCount,
      failed: queue.failedCount,
      longestWaitSeconds: queue.readyOldestSeconds ?? 0,
    })),
  };
}

/** A provider's fault leaves the server ready, since another copy would meet the same one. */
export async function checkReadiness(context: Context): Promise<Readiness> {
  try {
    const faults = await selectChannelFaults(context).orderBy('channel').execute();

    return {
      status: 'ok',
      channelFaults: faults.map((fault) => ({
        ...fault,
        state: fault.cause === 'throttled' ? 'slowed' : 'waiting',
        since: fault.since.toISOString(),
        lastSeenAt: fault.lastSeenAt.toISOString(),
      })),
    };
  } catch (error) {
    context.log.error({ err: error }, 'health check failed');
    throw new Refusal('unavailable', 'The database cannot be reached');
  }
}

import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../context';
import { queues } from '../../../jobs';
import { Refusal } from '../../../refusal';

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

export async function checkReadiness({ db, log }: Context) {
  try {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  } catch (error) {
    log.error({ err: error }, 'health check failed');
    throw new Refusal('unavailable', 'The database cannot be reached');
  }
}

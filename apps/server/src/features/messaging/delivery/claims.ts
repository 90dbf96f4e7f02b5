// Each channel's pending deliveries form one line, from which workers claim a batch at a time.
import type { Channel } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { isLate } from './holds';
import { followsUnsentMessage } from './order';

/** Deliveries of one message, on one channel, that one job has claimed. */
export interface Batch {
  jobId: string;
  messageId: string;
  channel: Channel;
  number: number;
  deliveries: Claimed[];
}

export interface Claimed {
  userId: string;
  attempts: number;
  setbacks: number;
  /** What the provider said the last time. */
  reason: string | null;
}

// Every message's first batch goes before any message's second, so that a small parish never waits
// for the end of a large one's broadcast.
const place = sql<number>`deliveries.batch + deliveries.setbacks`;

export async function hasDeliveriesDue(context: Context, channel: Channel): Promise<boolean> {
  const first = await selectDue(context, channel).orderBy(place).limit(1).executeTakeFirst();

  return first !== undefined;
}

/** A probe goes to whoever has met the fewest faults, so that no recipient can keep failing it. */
export async function claimBatch(
  context: Context,
  { jobId, channel, isProbe }: { jobId: string; channel: Channel; isProbe: boolean },
): Promise<Batch | undefined> {
  const unlocked = selectDue(context, channel).forNoKeyUpdate('deliveries').skipLocked();
  const first = unlocked
    .select(place.as('place'))
    .orderBy(isProbe ? 'deliveries.setbacks' : place)
    .limit(1);
  const itsBatch = unlocked
    .where('deliveries.messageId', '=', sql<string>`(select message_id from first)`)
    .where('deliveries.batch', '=', sql<number>`(select batch from first)`)
    .where(place, '=', sql<number>`(select place from first)`);

  const deliveries = await context.db
    .with('first', () => first)
    .with('chosen', () => itsBatch)
    .updateTable('deliveries')
    .from('chosen')
    .set({ claimedBy: jobId })
    .whereRef('deliveries.userId', '=', 'chosen.userId')
    .whereRef('deliveries.messageId', '=', 'chosen.messageId')
    .whereRef('deliveries.batch', '=', 'chosen.batch')
    .where('deliveries.channel', '=', channel)
    .returning(['chosen.messageId', 'chosen.batch', 'chosen.userId'])
    .returning(['attempts', 'setbacks', 'reason'])
    .$narrowType<{ userId: string }>()
    .execute();

  const [one] = deliveries;
  return one && { jobId, messageId: one.messageId, channel, number: one.batch, deliveries };
}

export async function listClaimingJobIds({ db }: Context): Promise<string[]> {
  const claims = await db
    .selectFrom('deliveries')
    .select('claimedBy')
    .distinct()
    .where('state', '=', 'pending')
    .where('dueAt', 'is not', null)
    .execute();

  return claims.flatMap(({ claimedBy }) => claimedBy ?? []);
}

/** Puts back in line whatever the job has claimed and not recorded. */
export async function releaseClaims({ db }: Context, jobId: string, batch?: Batch): Promise<void> {
  const claims = db
    .updateTable('deliveries')
    .set({ claimedBy: null })
    .where('claimedBy', '=', jobId);

  if (batch) {
    const { messageId, channel, number } = batch;
    await claims.where((eb) => eb.and({ messageId, channel, batch: number })).execute();
  } else {
    await claims.where('state', '=', 'pending').execute();
  }
}

function selectDue({ db, clock }: Context, channel: Channel) {
  return db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'deliveries.messageId')
    .select(['deliveries.messageId', 'deliveries.batch', 'deliveries.userId'])
    .where('deliveries.channel', '=', channel)
    .where('deliveries.state', '=', 'pending')
    .where('deliveries.dueAt', '<=', clock.now())
    .where('deliveries.claimedBy', 'is', null)
    .where('deliveries.userId', 'is not', null)
    .where('messages.heldAt', 'is', null)
    .where((eb) => eb.not(isLate(clock)))
    .where((eb) => eb.not(followsUnsentMessage));
}

import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import type { DeliveryState } from '../../../db/tables';
import type { Outcome } from '../../../gateways/outcome';
import type { Attempt } from './notice';
import { queueBatches, type Batch } from './queue-deliveries';

// The first retry catches a dropped connection, and the last outlasts a half-hour outage.
export const retryDelaysInSeconds = [20, 4 * 60, 40 * 60];

interface Verdict {
  userId: string;
  state: DeliveryState;
  reason: string | null;
}

/** Stores what became of a batch and, in the same transaction, queues its retry if it needs one. */
export async function recordAttempts(context: Context, batch: Batch, attempts: Attempt[]) {
  const retryDelay = retryDelaysInSeconds[batch.attempts];
  const verdicts = attempts.map(({ userId, outcome }) => ({
    userId,
    ...judge(outcome, retryDelay !== undefined),
  }));

  if (verdicts.some(({ state }) => state === 'pending')) {
    const retry = { ...batch, attempts: batch.attempts + 1 };

    await inTransaction(context, async (transaction) => {
      await storeVerdicts(transaction, batch, verdicts);
      await queueBatches(transaction, [retry], retryDelay);
    });
  } else {
    await storeVerdicts(context, batch, verdicts);
  }

  const reasons = verdicts.flatMap(({ reason }) => reason ?? []);
  if (reasons.length > 0) context.log.warn({ ...batch, reasons }, 'some deliveries did not go');
}

function judge(outcome: Outcome, mayRetry: boolean): Omit<Verdict, 'userId'> {
  if (outcome.status === 'accepted') return { state: 'accepted', reason: null };

  const willRetry = outcome.status === 'deferred' && mayRetry;
  return { state: willRetry ? 'pending' : 'failed', reason: outcome.reason };
}

// Only pending rows change, since a provider's status callback can arrive before its reply. If the
// account was folded into another during the send, the delivery is now under that account.
async function storeVerdicts({ db }: Context, batch: Batch, verdicts: Verdict[]) {
  await sql`
    update deliveries
    set state = verdict.state, reason = verdict.reason, attempts = attempts + 1
    from json_to_recordset(${JSON.stringify(verdicts)})
      as verdict("userId" text, state delivery_state, reason text)
    left join folded_accounts as folded on folded.former_id = verdict."userId"
    where message_id = ${batch.messageId}
      and channel = ${batch.channel}
      and batch = ${batch.batch}
      and attempts = ${batch.attempts}
      and deliveries.user_id = coalesce(folded.user_id, verdict."userId")
      and deliveries.state = 'pending'
  `.execute(db);
}

import { sql } from 'kysely';
import { secondsFromNow, type Clock } from '../../../clock';
import type { Context } from '../../../context';
import type { Channel, DeliveryFailure, DeliveryState } from '../../../db/tables';
import type { Outcome } from '../../../gateways/outcome';
import { releaseClaims, type Batch, type Claimed } from './line';

export const retryDelaysInSeconds = [20, 4 * 60, 40 * 60];

// Under a minute, so that everything goes soon after its provider is back.
const longestSetbackInSeconds = 45;

/** A delivery as it is to be stored. */
export interface Verdict extends Claimed {
  state: DeliveryState;
  failure?: DeliveryFailure;
  dueAt?: Date;
}

export function withhold(delivery: Claimed, failure: DeliveryFailure): Verdict {
  return { ...delivery, state: 'failed', failure, reason: null };
}

export function judge(
  clock: Clock,
  channel: Channel,
  delivery: Claimed,
  outcome: Outcome,
): Verdict {
  const reason = outcome.status === 'accepted' ? null : outcome.reason;
  const tried = { ...delivery, reason, attempts: delivery.attempts + 1 };

  switch (outcome.status) {
    case 'accepted':
      return { ...tried, state: 'accepted' };

    case 'refused':
      return { ...tried, state: 'failed', failure: failureOf(channel, outcome) };

    case 'deferred': {
      const delay = retryDelaysInSeconds[delivery.attempts];
      if (delay === undefined) return { ...tried, state: 'failed', failure: 'no_answer' };

      return { ...tried, state: 'pending', dueAt: secondsFromNow(clock, delay) };
    }

    case 'unavailable': {
      const setbacks = delivery.setbacks + 1;
      const dueAt = secondsFromNow(clock, Math.min(2 ** setbacks, longestSetbackInSeconds));

      return { ...delivery, reason, setbacks, state: 'pending', dueAt };
    }
  }
}

export function failureOf(channel: Channel, outcome: Outcome): DeliveryFailure {
  if (outcome.status !== 'refused') return 'no_answer';
  if (!outcome.gone) return 'refused';

  return channel === 'sms' ? 'said_no' : 'dead_address';
}

/** Ends the batch's claims. A delivery that has no verdict goes back in line as it was. */
export async function recordVerdicts(context: Context, batch: Batch, verdicts: Verdict[]) {
  const { jobId, messageId, channel } = batch;

  // Only pending rows change, since a provider's status callback can arrive before its reply. If
  // the account was folded into another during the send, the delivery is now under that account.
  const { numAffectedRows } = await sql`
    update deliveries
    set state = verdict.state, reason = verdict.reason, failure = verdict.failure,
      attempts = verdict.attempts, setbacks = verdict.setbacks, due_at = verdict."dueAt",
      claimed_by = null
    from json_to_recordset(${JSON.stringify(verdicts)}) as verdict(
      "userId" text, state delivery_state, reason text, failure delivery_failure,
      attempts integer, setbacks integer, "dueAt" timestamptz
    )
    left join folded_accounts as folded on folded.former_id = verdict."userId"
    where message_id = ${messageId}
      and channel = ${channel}
      and batch = ${batch.number}
      and claimed_by = ${jobId}
      and deliveries.user_id = coalesce(folded.user_id, verdict."userId")
      and deliveries.state = 'pending'
  `.execute(context.db);

  if (Number(numAffectedRows) < batch.deliveries.length) await releaseClaims(context, jobId, batch);

  const reasons = verdicts.flatMap(({ reason }) => reason ?? []);
  if (reasons.length > 0) {
    context.log.warn({ messageId, channel, reasons }, 'some deliveries did not go');
  }
}

import { sql } from 'kysely';
import { secondsFromNow, type Clock } from '../../../clock';
import type { Context } from '../../../context';
import type { Channel, DeliveryFailure, DeliveryState } from '../../../db/tables';
import type { Outcome } from '../../../gateways/outcome';
import { releaseClaims, type Batch, type Claimed } from './claims';

export const retryDelaysInSeconds = [20, 4 * 60, 40 * 60];

// Under a minute, so that everything goes soon after its provider is back.
const longestSetbackInSeconds = 45;

/** A delivery as it is to be stored. */
export interface DeliveryUpdate extends Claimed {
  state: DeliveryState;
  failure?: DeliveryFailure;
  dueAt?: Date;
}

export function withheld(delivery: Claimed, failure: DeliveryFailure): DeliveryUpdate {
  return { ...delivery, state: 'failed', failure, reason: null };
}

export function afterAttempt(
  clock: Clock,
  channel: Channel,
  delivery: Claimed,
  outcome: Outcome,
): DeliveryUpdate {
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

/** Ends the batch's claims. A delivery that has no update goes back in line as it was. */
export async function recordAttempts(context: Context, batch: Batch, updates: DeliveryUpdate[]) {
  const { jobId, messageId, channel } = batch;

  // Only pending rows change, since a provider's status callback can arrive before its reply. If
  // the account was folded into another during the send, the delivery is now under that account.
  const { numAffectedRows } = await sql`
    update deliveries
    set state = changed.state, reason = changed.reason, failure = changed.failure,
      attempts = changed.attempts, setbacks = changed.setbacks, due_at = changed."dueAt",
      claimed_by = null
    from json_to_recordset(${JSON.stringify(updates)}) as changed(
      "userId" text, state delivery_state, reason text, failure delivery_failure,
      attempts integer, setbacks integer, "dueAt" timestamptz
    )
    left join folded_accounts as folded on folded.former_id = changed."userId"
    where message_id = ${messageId}
      and channel = ${channel}
      and batch = ${batch.number}
      and claimed_by = ${jobId}
      and deliveries.user_id = coalesce(folded.user_id, changed."userId")
      and deliveries.state = 'pending'
  `.execute(context.db);

  if (Number(numAffectedRows) < batch.deliveries.length) await releaseClaims(context, jobId, batch);

  const reasons = updates.flatMap(({ reason }) => reason ?? []);
  if (reasons.length > 0) {
    context.log.warn({ messageId, channel, reasons }, 'some deliveries did not go');
  }
}

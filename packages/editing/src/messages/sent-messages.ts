import type { SentMessage } from '@parish/contract';

export type Tally = SentMessage['deliveries']['push'];

export function totalTally({ deliveries: { push, email, sms } }: SentMessage): Tally {
  return {
    pending: push.pending + email.pending + sms.pending,
    delivered: push.delivered + email.delivered + sms.delivered,
    failed: push.failed + email.failed + sms.failed,
  };
}

/** A message's report is fetched again for as long as any of its deliveries is on the way. */
export function reportIntervalMs(message: SentMessage | undefined): number | false {
  return message && totalTally(message).pending > 0 ? 2_000 : false;
}

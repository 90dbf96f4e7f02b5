import type { SentMessage } from '@parish/contract';

export type Tally = SentMessage['deliveries']['push'];

export function totalTally({ deliveries: { push, email, sms } }: SentMessage): Tally {
  return {
    pending: push.pending + email.pending + sms.pending,
    delivered: push.delivered + email.delivered + sms.delivered,
    failed: push.failed + email.failed + sms.failed,
  };
}

import type { NewMessage, SentMessage } from '@parish/contract';

export type Tally = SentMessage['deliveries']['push'];

export function totalTally({ deliveries: { push, email, sms } }: SentMessage): Tally {
  return {
    pending: push.pending + email.pending + sms.pending,
    delivered: push.delivered + email.delivered + sms.delivered,
    failed: push.failed + email.failed + sms.failed,
  };
}

/** False when the server answers with an earlier version, whose own reply never arrived. */
export function isAsDrafted(sent: SentMessage, { groupId = null, title, body }: NewMessage) {
  return sent.groupId === groupId && sent.title === title && sent.body === body;
}

import type { Client } from '@parish/client';
import type { SentMessage, Tally } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';

export function totalTally({ deliveries: { push, email, sms } }: SentMessage): Tally {
  return {
    pending: push.pending + email.pending + sms.pending,
    delivered: push.delivered + email.delivered + sms.delivered,
    failed: push.failed + email.failed + sms.failed,
  };
}

export type Progress =
  'held' | 'waiting' | 'sending' | 'stopped' | 'sent' | 'missedSome' | 'missedMost' | 'missedAll';

export function progressOf(message: SentMessage): Progress {
  const { pending, delivered, failed } = totalTally(message);

  if (message.heldFor) return 'held';
  if (message.waitingFor.length > 0) return 'waiting';
  if (pending > 0) return 'sending';
  if (message.stopped) return 'stopped';
  if (failed === 0) return 'sent';
  if (delivered === 0) return 'missedAll';

  return message.status === 'failed' ? 'missedMost' : 'missedSome';
}

/** A message's report is fetched again for as long as any of its deliveries is on the way. */
export function reportIntervalMs(message: SentMessage | undefined): number | false {
  if (message?.status !== 'queued') return false;

  return message.heldFor ? 30_000 : 2_000;
}

/** Stop, which is also "Drop it", and "Send to the rest". */
export function useSendingControl(
  api: Client,
  { parishId, id }: SentMessage,
  show: (changed: SentMessage) => void,
) {
  return useMutation({
    mutationFn: (action: 'stop' | 'release') =>
      action === 'stop' ? api.stopMessage(parishId, id) : api.releaseMessage(parishId, id),
    onSuccess: show,
  });
}

import { Badge, type BadgeProps, Text } from '@mantine/core';
import type { SentMessage, Tally } from '@parish/contract';
import { type Progress, progressOf, totalTally } from '@parish/editing';
import { dotted } from '@parish/presentation';
import { formatCount } from '../../../ui/numbers';
import { hasUnreportedAudiences } from './words';

const badges: Record<Progress, BadgeProps> = {
  held: { children: 'Held', color: 'red', variant: 'filled' },
  waiting: { children: 'Waiting for the provider', color: 'yellow' },
  sending: { children: 'Sending', color: 'violet' },
  stopped: { children: 'Stopped', variant: 'default' },
  sent: { children: 'Sent', color: 'green' },
  missedSome: { children: 'Sent, missed some', color: 'yellow' },
  missedMost: { children: 'Mostly not sent', color: 'red' },
  missedAll: { children: 'Not sent', color: 'red' },
};

export function DeliverySummary({ message }: { message: SentMessage }) {
  return (
    <>
      <Badge {...badges[progressOf(message)]} />
      <Text size="sm" c="dimmed">
        {deliveryWords(message)}
      </Text>
    </>
  );
}

export function deliveryWords(message: SentMessage): string {
  const tally = totalTally(message);
  if (tally.delivered + tally.pending + tally.failed > 0) return tallyWords(tally);

  return hasUnreportedAudiences(message)
    ? 'Any copies went with its other audiences'
    : 'To the app’s inbox only';
}

export function tallyWords({ delivered, pending, failed }: Tally): string {
  return dotted(
    delivered === 1 ? '1 copy sent' : `${formatCount(delivered)} copies sent`,
    pending > 0 && `${formatCount(pending)} to go`,
    failed > 0 && `${formatCount(failed)} missed`,
  );
}

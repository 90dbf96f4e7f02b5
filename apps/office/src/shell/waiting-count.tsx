import { Badge, VisuallyHidden } from '@mantine/core';
import type { WaitingCounts } from '@parish/contract/office';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../data/services';
import { figure } from '../ui/numbers';

/** How much waits in one of the publisher's queues. */
export function WaitingCount({ queue }: { queue: keyof WaitingCounts }) {
  const { api } = useServices();
  const { data: counts } = useQuery({
    queryKey: ['publisher', 'waiting'],
    queryFn: api.countWaiting,
    refetchInterval: 60_000,
  });
  if (!counts?.[queue]) return null;

  return (
    <Badge component="span" variant="filled" ml="auto">
      {figure(counts[queue])}
      <VisuallyHidden> waiting</VisuallyHidden>
    </Badge>
  );
}

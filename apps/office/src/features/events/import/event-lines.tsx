import { Text } from '@mantine/core';
import type { EventSummary } from '@parish/contract/office';
import { describeRule, dotted } from '@parish/presentation';
import { useGrant } from '../../../data/use-grant';
import { fullDate } from '../../../ui/dates';
import { timesOf } from '../words';

export function EventLines({ event }: { event: EventSummary }) {
  const { parish } = useGrant();
  const days = event.rrule ? describeRule(event, parish.timezone, 'en') : fullDate(event.start);

  return (
    <>
      <Text size="sm" fw={600}>
        {event.title}
      </Text>
      <Text size="sm">{dotted(days, timesOf(event), event.location)}</Text>
    </>
  );
}

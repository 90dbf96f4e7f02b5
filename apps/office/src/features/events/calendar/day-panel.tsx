import { Button, Stack, Text, Title } from '@mantine/core';
import type { Occurrence } from '@parish/contract';
import { cancellationMessage } from '@parish/presentation';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { dayName } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { useEventChange } from '../event-queries';
import { OccurrenceRow } from './occurrence-row';

interface Props {
  date: string;
  occurrences: Occurrence[];
}

export function DayPanel({ date, occurrences }: Props) {
  const { api } = useServices();
  const { parish } = useGrant();
  const change = useEventChange();
  const calledOff = occurrences.filter(({ cancelled }) => cancelled);
  const announcement = new URLSearchParams(cancellationMessage(date, calledOff, 'en')).toString();

  const cancelledDay = useQuery({
    queryKey: ['events', parish.id, 'day', date],
    queryFn: () => api.getCancelledDay(parish.id, date),
    enabled: calledOff.length > 0,
  });
  const canRestore = calledOff.length > 0 && Boolean(cancelledDay.data?.count);

  const cancel = () =>
    change.mutate({ send: () => api.cancelDay(parish.id, date), done: 'Day cancelled' });
  const restore = () =>
    change.mutate({ send: () => api.restoreDay(parish.id, date), done: 'Day restored' });

  return (
    <Stack component="section" aria-label={dayName(date)} gap="sm">
      <Title order={2} lh="2.25rem">
        {dayName(date)}
      </Title>
      {occurrences.length === 0 && (
        <Text c="dimmed">Nothing is scheduled. Choose New event to add something.</Text>
      )}
      {occurrences.map((each) => (
        <OccurrenceRow key={each.eventId + each.originalStart} occurrence={each} />
      ))}

      {calledOff.length > 0 && (
        <>
          <Text size="sm" c="dimmed">
            Parishioners are notified of a cancellation only if you tell them.
          </Text>
          <Button component={Link} to={`/parishes/${parish.id}/messages/new?${announcement}`}>
            Tell the parish
          </Button>
        </>
      )}
      {canRestore && (
        <Button variant="default" onClick={restore}>
          Restore the day
        </Button>
      )}
      {calledOff.length < occurrences.length && (
        <Button variant="default" onClick={cancel}>
          Cancel the whole day
        </Button>
      )}
      <ErrorText error={change.error ?? cancelledDay.error} />
    </Stack>
  );
}

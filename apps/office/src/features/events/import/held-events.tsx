import { Button, Group, NativeSelect, Paper, Stack, Text } from '@mantine/core';
import { Approval, type HeldEvent } from '@parish/contract/office';
import { describeRule, dotted } from '@parish/presentation';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { confirm } from '../../../ui/confirm';
import { clockTime, fullDate } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { Section } from '../../../ui/section';
import { useEventChange } from '../event-queries';
import { categoryOptions } from '../words';

const shownAtFirst = 3;

export function HeldEvents() {
  const { api } = useServices();
  const { parish } = useGrant();
  const [showsAll, setShowsAll] = useState(false);
  const { data, error } = useQuery({
    queryKey: ['events', parish.id, 'held'],
    queryFn: () => api.listHeldEvents(parish.id),
  });
  if (!data?.events.length) return <ErrorText error={error} />;

  const { events } = data;
  const shown = showsAll ? events : events.slice(0, shownAtFirst);

  return (
    <Section
      title="Waiting for approval"
      actions={
        events.length > shownAtFirst && (
          <Button variant="subtle" size="compact-sm" onClick={() => setShowsAll(!showsAll)}>
            {showsAll ? 'Show fewer' : `Show all ${events.length}`}
          </Button>
        )
      }
    >
      {shown.map((event) => (
        <HeldEventRow key={event.id} event={event} />
      ))}
    </Section>
  );
}

function HeldEventRow({ event }: { event: HeldEvent }) {
  const { api } = useServices();
  const { id, title, nextStart, allDay, rrule, location } = event;
  const { parish } = useGrant();
  const change = useEventChange();
  const [category, setCategory] = useState<string>(event.category);

  const approve = () =>
    change.mutate({
      send: () => api.approveEvent(id, Approval.parse({ category })),
      done: `Approved “${title}”`,
    });

  async function decline() {
    const agreed = await confirm({
      title: `Decline “${title}”?`,
      message: 'It will never be shown or offered again, even if it changes in the calendar.',
      confirmLabel: 'Decline for good',
    });

    if (agreed) change.mutate({ send: () => api.declineEvent(id), done: `Declined “${title}”` });
  }

  return (
    <Paper withBorder p="sm" role="group" aria-label={title}>
      <Group gap="sm">
        <Stack gap={0} flex="1 1 18rem">
          <Text fw={600}>{title}</Text>
          <Text size="sm" c="dimmed">
            {dotted(
              fullDate(nextStart),
              !allDay && clockTime(nextStart),
              rrule && describeRule(event, parish.timezone, 'en'),
              location,
            )}
          </Text>
          <ErrorText error={change.error} />
        </Stack>
        <NativeSelect
          size="sm"
          aria-label="Kind"
          data={categoryOptions}
          value={category}
          onChange={({ target }) => setCategory(target.value)}
        />
        <Button
          variant="default"
          size="sm"
          disabled={change.isPending}
          onClick={() => void decline()}
        >
          Decline
        </Button>
        <Button variant="light" size="sm" disabled={change.isPending} onClick={approve}>
          Approve
        </Button>
      </Group>
    </Paper>
  );
}

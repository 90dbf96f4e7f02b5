import { Button, Group, Modal, Paper, Stack, Text } from '@mantine/core';
import { wallTimeAt } from '@parish/contract';
import type { Feed } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { clockTime, dayName } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { Section } from '../../../ui/section';
import { toast } from '../../../ui/toast';
import { refreshEvents, useEventChange, useFeeds } from '../event-queries';
import { Disagreements } from './disagreements';

export function FollowedCalendars() {
  const { data, error } = useFeeds();
  if (!data?.feeds.length) return <ErrorText error={error} />;

  return (
    <Section title="Calendars you follow">
      {data.feeds.map((feed) => (
        <FollowedCalendar key={feed.id} feed={feed} />
      ))}
      <Disagreements disagreements={data.disagreements} />
      {data.disagreements.length > 0 && (
        <Text size="sm" c="dimmed">
          Each leaves this list when you save its event, changed or not.
        </Text>
      )}
    </Section>
  );
}

function FollowedCalendar({ feed }: { feed: Feed }) {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();
  const change = useEventChange();
  const [isAsking, setIsAsking] = useState(false);
  const label = feed.name ?? feed.host;
  const readAt = wallTimeAt(new Date(feed.readAt), parish.timezone);

  // A failure is stored with the calendar, and shown below from there.
  const check = useMutation({
    mutationFn: () => api.refreshFeed(feed.id),
    onSuccess: ({ failure }) => {
      if (!failure) toast('Calendar checked');
    },
    onSettled: () => refreshEvents(queryClient),
  });
  const failure = feed.failure && `${feed.failure} Its events stay as they last were.`;

  function stop(removeEvents: boolean) {
    setIsAsking(false);
    change.mutate({
      send: () => api.unfollowFeed(feed.id, { removeEvents }),
      done: 'No longer followed',
    });
  }

  return (
    <Paper withBorder p="sm" role="group" aria-label={label}>
      <Group gap="sm">
        <Stack gap={0} flex="1 1 18rem">
          <Text fw={600}>{label}</Text>
          <Text size="sm" c="dimmed">
            Last read {dayName(readAt)}, {clockTime(readAt)}
          </Text>
          {!check.isPending && <ErrorText error={change.error ?? check.error ?? failure} />}
        </Stack>
        <Button
          variant="default"
          size="sm"
          loading={check.isPending}
          onClick={() => check.mutate()}
        >
          Check now
        </Button>
        <Button
          variant="subtle"
          size="sm"
          loading={change.isPending}
          onClick={() => setIsAsking(true)}
        >
          Stop following
        </Button>
      </Group>

      <Modal
        opened={isAsking}
        onClose={() => setIsAsking(false)}
        title={`Stop following ${label}?`}
      >
        <Text>Its changes will no longer arrive. What about the events that came from it?</Text>
        <Group gap="sm" mt="md" justify="end">
          <Button variant="default" onClick={() => stop(true)}>
            Remove them
          </Button>
          <Button onClick={() => stop(false)}>Keep them</Button>
        </Group>
      </Modal>
    </Paper>
  );
}

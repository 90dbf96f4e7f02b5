import { Button, Group, Modal, Paper, Stack, Text } from '@mantine/core';
import { wallTimeAt } from '@parish/contract';
import type { Feed } from '@parish/contract/office';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { clockTime, dayName } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { Section } from '../../../ui/section';
import { useEventChange, useFeeds } from '../event-queries';

export function FollowedCalendars() {
  const { data, error } = useFeeds();
  if (!data?.feeds.length) return <ErrorText error={error} />;

  return (
    <Section title="Calendars you follow">
      {data.feeds.map((feed) => (
        <FollowedCalendar key={feed.id} feed={feed} />
      ))}
    </Section>
  );
}

function FollowedCalendar({ feed }: { feed: Feed }) {
  const { api } = useServices();
  const { parish } = useGrant();
  const change = useEventChange();
  const [isAsking, setIsAsking] = useState(false);
  const label = feed.name ?? feed.host;
  const readAt = wallTimeAt(new Date(feed.readAt), parish.timezone);

  const check = () =>
    change.mutate({ send: () => api.refreshFeed(feed.id), done: 'Calendar checked' });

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
          <ErrorText
            error={
              change.error ?? (feed.failure && `${feed.failure} Its events stay as they last were.`)
            }
          />
        </Stack>
        <Button variant="default" size="sm" loading={change.isPending} onClick={check}>
          Check now
        </Button>
        <Button variant="subtle" size="sm" onClick={() => setIsAsking(true)}>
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

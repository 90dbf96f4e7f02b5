import { Alert, Button, Group, Text } from '@mantine/core';
import type { SentMessage } from '@parish/contract';
import { Link } from 'react-router';

export function HeldBanners({ messages }: { messages: SentMessage[] }) {
  const held = messages.filter(({ heldFor }) => heldFor);

  return held.map(({ id, parishId, title }) => (
    <Alert key={id} color="red">
      <Group justify="space-between">
        <Text fw={600}>“{title}” is held, and has not reached everyone.</Text>
        <Button component={Link} to={`/parishes/${parishId}/messages/${id}`}>
          Send or drop it
        </Button>
      </Group>
    </Alert>
  ));
}

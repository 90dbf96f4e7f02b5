import { Button, Group, Paper, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { useChecks } from './use-checks';

export function ChecksBanner() {
  const { parish } = useGrant();
  const count = useChecks().data?.checks.length ?? 0;
  if (count === 0) return null;

  return (
    <Paper withBorder p="md">
      <Group justify="space-between">
        <Text fw={600}>
          Your schedule has {count === 1 ? '1 thing' : `${count} things`} to check.
        </Text>
        <Button component={Link} to={`/parishes/${parish.id}/checks`} variant="default">
          Check now
        </Button>
      </Group>
    </Paper>
  );
}

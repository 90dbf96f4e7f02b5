import { Button, Group, Paper, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { useReports } from '../time-reports/use-reports';
import { useChecks } from './use-checks';

export function ChecksBanner() {
  const { parish } = useGrant();
  const checkCount = useChecks().data?.checks.length ?? 0;
  const reportCount = useReports().data?.reports.length ?? 0;

  const count = checkCount + reportCount;
  if (count === 0) return null;

  return (
    <Paper withBorder p="md">
      <Group justify="space-between">
        <Text fw={600}>
          {reportCount > 0 && 'Wrong or missing times were reported. '}
          Your schedule has {count === 1 ? '1 thing' : `${count} things`} to check.
        </Text>
        <Button component={Link} to={`/parishes/${parish.id}/checks`} variant="default">
          Check now
        </Button>
      </Group>
    </Paper>
  );
}

import { Group, Paper, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReachHistory } from '@parish/contract/office';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { shortDate } from '../../../ui/dates';
import { formatCount } from '../../../ui/numbers';
import { QueryState } from '../../../ui/query-state';
import { Section } from '../../../ui/section';
import { baselineOf, changeWords } from './growth';
import { GrowthChart } from './growth-chart';

const channels = [
  { channel: 'email', label: 'by email' },
  { channel: 'sms', label: 'by text' },
  { channel: 'push', label: 'by the app' },
] as const;

export function ReachSection() {
  const { api } = useServices();
  const { parish } = useGrant();
  const query = useQuery({
    queryKey: ['reach-history', parish.id],
    queryFn: () => api.getReachHistory(parish.id),
  });

  return (
    <Section title="A message to the parish reaches">
      <Paper withBorder p="md" bg="var(--raised)" mih="13.5rem">
        <QueryState query={query}>{(history) => <Reach history={history} />}</QueryState>
      </Paper>
    </Section>
  );
}

function Reach({ history }: { history: ReachHistory }) {
  const { today } = history;
  const baseline = baselineOf(history);

  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} spacing="3rem" verticalSpacing="md">
      <Stack gap="xs">
        <Group align="baseline" justify="space-between" gap="xs">
          <Text ff="heading" fz="2.25rem" fw={600} lh={1.1}>
            {formatCount(today.people)} {today.people === 1 ? 'person' : 'people'}
          </Text>
          {baseline && (
            <Text>
              {changeWords(baseline.people, today.people)} since {shortDate(baseline.date)}
            </Text>
          )}
        </Group>
        {baseline ? (
          <GrowthChart history={history} />
        ) : (
          <Text c="dimmed">
            Your contacts, and those who follow the parish in the app. They are counted every night,
            so from tomorrow you will see here how the number grows.
          </Text>
        )}
      </Stack>

      <Stack gap="sm">
        {channels.map(({ channel, label }) => (
          <Stack key={channel} gap={4}>
            <Group align="baseline" justify="space-between">
              <Text>
                <b>{formatCount(today[channel])}</b> {label}
              </Text>
              <Text size="sm" c="dimmed">
                {baseline && changeWords(baseline[channel], today[channel])}
              </Text>
            </Group>
            <Progress aria-hidden value={(100 * today[channel]) / Math.max(today.people, 1)} />
          </Stack>
        ))}
        <Text size="sm" c="dimmed">
          Someone reached in several ways counts once in the total.
        </Text>
      </Stack>
    </SimpleGrid>
  );
}

import { Group, Stack, Text } from '@mantine/core';
import type { ReachHistory } from '@parish/contract/office';
import { daysBetween } from '@parish/liturgy/dates';
import { dateWithYear } from '../../../ui/dates';
import { formatCount } from '../../../ui/numbers';

/** The total from the first count to today. The scale starts at zero, so a small change looks small. */
export function GrowthChart({ history: { today, earlier } }: { history: ReachHistory }) {
  const [first] = earlier;
  if (!first) return null;

  const days = [...earlier, today];
  const most = Math.max(1, ...days.map(({ people }) => people));
  const span = daysBetween(first.date, today.date);

  const line = days
    .map(({ date, people }) => `${daysBetween(first.date, date)},${most - people}`)
    .join(' ');
  const start = `${formatCount(first.people)} on ${dateWithYear(first.date)}`;

  return (
    <Stack gap={4} mt="xs">
      <svg
        role="img"
        aria-label={`From ${start} to ${formatCount(today.people)} today`}
        viewBox={`0 0 ${span} ${most}`}
        preserveAspectRatio="none"
        width="100%"
        height={92}
        style={{ overflow: 'visible', borderBottom: '1px solid var(--outline)' }}
      >
        <polygon
          points={`0,${most} ${line} ${span},${most}`}
          fill="var(--mantine-color-accent-light)"
        />
        <polyline
          points={line}
          fill="none"
          stroke="var(--accent)"
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </svg>
      <Group justify="space-between" c="dimmed">
        <Text size="sm">{start}</Text>
        <Text size="sm">Today</Text>
      </Group>
    </Stack>
  );
}

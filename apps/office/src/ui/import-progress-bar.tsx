import { Progress, Stack, Text } from '@mantine/core';
import type { ImportProgress } from '@parish/contract/office';

export function ImportProgressBar({
  label,
  progress,
}: {
  label: string;
  progress?: ImportProgress;
}) {
  const percent = progress?.total ? Math.round((100 * progress.done) / progress.total) : undefined;

  return (
    <Stack role="status" gap="sm" py="xl">
      <Text>
        {label} {percent !== undefined && <span aria-hidden>{percent}%</span>}
      </Text>
      <Progress.Root>
        <Progress.Section
          value={percent ?? 100}
          aria-valuenow={percent}
          animated
          withAria={false}
          role="progressbar"
          aria-label={label}
        />
      </Progress.Root>
    </Stack>
  );
}

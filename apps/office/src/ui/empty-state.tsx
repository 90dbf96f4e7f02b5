import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** The children say what to do next. */
export function EmptyState({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack align="center" ta="center" gap="xs" p="xl">
      <Text ff="heading" fz="xl">
        {title}
      </Text>
      <Text c="dimmed" maw="30rem">
        {children}
      </Text>
    </Stack>
  );
}

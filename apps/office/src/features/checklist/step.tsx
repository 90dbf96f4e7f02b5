import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkCircle, IoEllipseOutline } from 'react-icons/io5';

interface StepProps {
  isDone: boolean;
  title: string;
  detail: string;
  children: ReactNode;
}

const marks = {
  done: { Icon: IoCheckmarkCircle, label: 'Done', color: 'var(--mantine-color-green-filled)' },
  toDo: { Icon: IoEllipseOutline, label: 'To do', color: 'var(--faded)' },
};

export function Step({ isDone, title, detail, children }: StepProps) {
  const { Icon, label, color } = isDone ? marks.done : marks.toDo;

  return (
    <Group component="li" align="flex-start" wrap="nowrap" gap="sm">
      <Icon role="img" aria-label={label} size={28} color={color} style={{ flex: 'none' }} />
      <Stack gap="xs" flex={1} miw={0}>
        <div>
          <Title order={2} size="h3">
            {title}
          </Title>
          <Text c="dimmed" style={{ overflowWrap: 'anywhere' }}>
            {detail}
          </Text>
        </div>
        <Group gap="sm">{children}</Group>
      </Stack>
    </Group>
  );
}

import { Group, Stack, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';

interface SectionProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A part of a page under a rubric. */
export function Section({ title, actions, children }: SectionProps) {
  const id = useId();

  return (
    <Stack component="section" aria-labelledby={id} gap="sm">
      <Group justify="space-between">
        <Title id={id} order={2} className="rubric">
          {title}
        </Title>
        {actions}
      </Group>
      {children}
    </Stack>
  );
}

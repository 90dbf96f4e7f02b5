import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  description?: ReactNode;
  back?: { to: string; label: string };
  /** Buttons beside the title, the main one last. */
  actions?: ReactNode;
  /** For a calendar, or an editor with a preview beside it. */
  wide?: boolean;
  children?: ReactNode;
}

export function Page({ title, description, back, actions, wide, children }: PageProps) {
  return (
    <Stack gap="xl" maw={wide ? '90rem' : '60rem'}>
      <title>{`${title} · Parish Office`}</title>

      <Stack gap="xs" pb="md" style={{ borderBottom: '1px solid var(--hairline)' }}>
        {back && (
          <Anchor component={Link} to={back.to} relative="path" underline="hover" w="fit-content">
            <span aria-hidden>‹ </span>
            {back.label}
          </Anchor>
        )}
        <Group justify="space-between">
          <Title miw={0}>{title}</Title>
          {actions && <Group gap="sm">{actions}</Group>}
        </Group>
        {description && (
          <Text c="dimmed" maw="42rem">
            {description}
          </Text>
        )}
      </Stack>

      {children}
    </Stack>
  );
}

import { Anchor, Paper, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ListedParish } from '@parish/contract/office';
import { addressOf, dialUrl } from '@parish/presentation';
import { useId, type ReactNode } from 'react';
import { ParishLink } from './parish-link';

/** An entry of a queue: the parish and how to reach it, beside the item to review. */
export function ParishCard({ parish, children }: { parish: ListedParish; children: ReactNode }) {
  const id = useId();

  return (
    <Paper component="article" aria-labelledby={id} withBorder p="md">
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl" style={{ overflowWrap: 'anywhere' }}>
        <Stack gap="sm">
          <div>
            <Title id={id} order={2} size="h3">
              <ParishLink parish={parish} />
            </Title>
            <Text c="dimmed">{addressOf(parish)}</Text>
          </div>

          <div>
            <Text className="rubric">Listed number</Text>
            {parish.phone ? (
              <Anchor href={dialUrl(parish.phone)} fz="xl" fw={600}>
                {parish.phone}
              </Anchor>
            ) : (
              <Text>None is listed. Ask the diocese for it.</Text>
            )}
          </div>

          {parish.website && (
            <Anchor href={parish.website} target="_blank" rel="noreferrer" w="fit-content">
              {parish.website}
            </Anchor>
          )}
        </Stack>

        <Stack gap="sm">{children}</Stack>
      </SimpleGrid>
    </Paper>
  );
}

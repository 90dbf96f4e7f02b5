import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import ribbon from './ribbon.svg';

/** The frame of a page that has no navigation, such as sign-in. */
export function StandalonePage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack component="main" maw="28rem" mx="auto" px="md" pb="xl">
      <title>{`${title} · Parish Office`}</title>
      <img src={ribbon} alt="" width={56} height={112} />

      <Stack gap={4} mt="8vh">
        <Text className="rubric">Parish Office</Text>
        <Title>{title}</Title>
      </Stack>
      {children}
    </Stack>
  );
}

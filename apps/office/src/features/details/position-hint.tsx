import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function PositionHint({ children }: { children?: ReactNode }) {
  return (
    <Text size="sm" c="dimmed">
      To find the latitude and longitude, right-click the church in Google Maps. {children}
    </Text>
  );
}

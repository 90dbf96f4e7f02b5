import { Text } from '@mantine/core';

export function PositionHint() {
  return (
    <Text size="sm" c="dimmed">
      To find the latitude and longitude, right-click the church in Google Maps.
    </Text>
  );
}

import { Button, Group, Paper, Text } from '@mantine/core';
import { massKeyOf, type Occurrence } from '@parish/contract';
import type { Cells } from './use-cells';
import { massName } from './words';

interface Props {
  cells: Cells;
  /** The Masses that have a cell on the page. */
  shown: Occurrence[];
  onShow: (mass: Occurrence) => void;
}

/** Unsaved text whose Mass is in another week, or was cancelled or changed meanwhile. */
export function UnsavedElsewhere({ cells, shown, onShow }: Props) {
  const shownKeys = shown.map(massKeyOf);

  return cells.unsaved
    .filter(({ mass }) => !shownKeys.includes(massKeyOf(mass)))
    .map(({ mass, text }) => (
      <Paper key={massKeyOf(mass)} withBorder p="sm" role="alert">
        <Group gap="xs">
          <Text flex="1 1 20rem">
            <strong>Not saved:</strong> “{text}” for {massName(mass)}
          </Text>
          <Button variant="default" size="compact-sm" onClick={() => onShow(mass)}>
            Show its week
          </Button>
          <Button variant="subtle" size="compact-sm" onClick={() => cells.discard(mass)}>
            Discard
          </Button>
        </Group>
      </Paper>
    ));
}

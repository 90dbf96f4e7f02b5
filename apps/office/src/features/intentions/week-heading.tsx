import { ActionIcon, Button, Group, Title } from '@mantine/core';
import { addDays } from '@parish/liturgy/dates';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { useParishToday } from '../../data/use-parish-today';
import { weekName } from './words';

export function WeekHeading({
  monday,
  onOpen,
}: {
  monday: string;
  onOpen: (date: string) => void;
}) {
  const today = useParishToday();

  return (
    <Group gap="xs">
      <Title order={2} mr="auto" aria-live="polite">
        {weekName(monday)}
      </Title>
      <Button variant="default" size="sm" onClick={() => onOpen(today)}>
        This week
      </Button>
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label="Previous week"
        onClick={() => onOpen(addDays(monday, -7))}
      >
        <IoChevronBack />
      </ActionIcon>
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label="Next week"
        onClick={() => onOpen(addDays(monday, 7))}
      >
        <IoChevronForward />
      </ActionIcon>
    </Group>
  );
}

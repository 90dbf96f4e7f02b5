import { Badge, Button, Group, Paper, Text } from '@mantine/core';
import { asSeenOn, type Occurrence } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useServices } from '../../../data/services';
import { clockTime, dayName } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { useEventChange } from '../event-queries';
import { categoryNames, languageName, timesOf } from '../words';
import { ChangeMenu } from './change-menu';

export function OccurrenceRow({ occurrence, date }: { occurrence: Occurrence; date: string }) {
  const { api } = useServices();
  const { eventId, originalStart, start, title, category, cancelled, church, location } =
    occurrence;
  const isOff = asSeenOn(date, occurrence).cancelled;
  const change = useEventChange();

  function toggleCancelled() {
    change.mutate({
      send: () => api.editOccurrence(eventId, originalStart, { cancelled: !cancelled }),
      done: cancelled ? 'Date restored' : 'Date cancelled',
    });
  }

  return (
    <Paper withBorder p="sm" role="group" aria-label={`${title}, ${timesOf(occurrence)}`}>
      <Group gap="xs" justify="space-between">
        <Text size="sm">{timesOf(occurrence)}</Text>
        {isOff && <Badge>{cancelled ? 'Cancelled' : 'Cancelled on this day'}</Badge>}
      </Group>
      <Text fw={600} td={isOff ? 'line-through' : undefined}>
        {title}
      </Text>
      <Text size="sm" c="dimmed">
        {dotted(
          !title.includes(categoryNames[category]) && categoryNames[category],
          occurrence.language && languageName(occurrence.language),
          church?.name,
          location,
        )}
      </Text>
      {occurrence.intention && <Text size="sm">Intention: {occurrence.intention}</Text>}
      {occurrence.cancelReason === 'triduum' && (
        <Text size="sm" c="dimmed">
          No routine Mass is said in the Easter Triduum. Change or restore this date if it does take
          place.
        </Text>
      )}
      {!start.startsWith(originalStart) && (
        <Text size="sm" c="dimmed">
          Moved from {dayName(originalStart)}, {clockTime(originalStart)}
        </Text>
      )}

      <Group gap="xs" mt="xs">
        <ChangeMenu
          occurrence={occurrence}
          onDelete={(send) => change.mutate({ send, done: 'Deleted' })}
        />
        <Button variant="subtle" size="compact-sm" onClick={toggleCancelled}>
          {cancelled ? 'Restore this date' : 'Cancel this date'}
        </Button>
      </Group>
      <ErrorText error={change.error} />
    </Paper>
  );
}
